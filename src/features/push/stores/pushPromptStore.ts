import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The screens that offer notifications. Each offers them until it is dismissed there. */
export type PushPromptLocation = 'history' | 'schedule';

interface PushPromptState {
    dismissedLocations: PushPromptLocation[];
}

export const usePushPromptStore = create<PushPromptState>()(
    persist((): PushPromptState => ({ dismissedLocations: [] }), {
        name: 'pushPrompt',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

export function dismissPushPrompt(location: PushPromptLocation): void {
    usePushPromptStore.setState(({ dismissedLocations }) => ({
        dismissedLocations: [...dismissedLocations, location],
    }));
}
