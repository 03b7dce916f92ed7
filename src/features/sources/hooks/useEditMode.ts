import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

interface EditMode {
    isEditing: boolean;
    startEditing: () => void;
    stopEditing: () => void;
}

/** Edit mode also ends on Android's back button, and once `hasSources` is false. */
export function useEditMode(hasSources: boolean): EditMode {
    const [isEditing, setIsEditing] = useState(false);
    if (isEditing && !hasSources) setIsEditing(false);

    useFocusEffect(
        useCallback(() => {
            if (!isEditing) return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setIsEditing(false);
                return true;
            });
            return () => subscription.remove();
        }, [isEditing]),
    );

    return {
        isEditing,
        startEditing: () => setIsEditing(true),
        stopEditing: () => setIsEditing(false),
    };
}
