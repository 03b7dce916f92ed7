import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { clampNumber } from '@/features/reader/clampNumber';

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 30;
const DEFAULT_FONT_SIZE = 18;

export const TYPEFACES = ['serif', 'sans'] as const;
export const LINE_SPACINGS = ['tight', 'normal', 'loose'] as const;

interface TextSettings {
    fontSize: number;
    typeface: (typeof TYPEFACES)[number];
    lineSpacing: (typeof LINE_SPACINGS)[number];
}

/** Holds only what the user has changed, so that the default size follows the system's text size. */
export const useTextSettingsStore = create<Partial<TextSettings>>()(
    persist(() => ({}), { name: 'textSettings', storage: createJSONStorage(() => AsyncStorage) }),
);

export function useTextSettings(): TextSettings {
    const systemFontSize = Math.round(DEFAULT_FONT_SIZE * PixelRatio.getFontScale());

    return {
        fontSize: clampNumber(systemFontSize, MIN_FONT_SIZE, MAX_FONT_SIZE),
        typeface: 'serif',
        lineSpacing: 'normal',
        ...useTextSettingsStore(),
    };
}

export function updateTextSettings(changes: Partial<TextSettings>): void {
    useTextSettingsStore.setState(changes);
}
