import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'paper', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
    appearance: Appearance;
}

export const useAppearanceStore = create<AppearanceState>()(
    persist((): AppearanceState => ({ appearance: 'system' }), {
        name: 'appearance',
        storage: createJSONStorage(() => AsyncStorage),
        // useAppStartup hydrates the store before the first frame.
        skipHydration: true,
    }),
);

export function setAppearance(appearance: Appearance): void {
    useAppearanceStore.setState({ appearance });
}

export function useIsDarkTheme(): boolean {
    const appearance = useAppearanceStore((state) => state.appearance);
    const systemColorScheme = useColorScheme();

    return appearance === 'system' ? systemColorScheme === 'dark' : appearance === 'dark';
}
