import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike React Native's own mock, calls `onDismiss` as the real component does: on iOS only. */
export function MockModal({ visible = true, onDismiss, ...viewProps }: ModalProps): ReactNode {
    const notifyDismissed = useEffectEvent(() => onDismiss?.());

    useEffect(() => {
        if (visible && Platform.OS === 'ios') return () => notifyDismissed();
    }, [visible]);

    return visible && <View {...viewProps} />;
}
