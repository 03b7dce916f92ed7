import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const SPEECH_RATES = [0.75, 1, 1.25, 1.5, 2] as const;

export const useSpeechRateStore = create<{ rate: number }>()(
    persist(() => ({ rate: 1 }), {
        name: 'speechRate',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

export function selectNextRate(): void {
    useSpeechRateStore.setState(({ rate }) => ({
        rate: SPEECH_RATES.find((value) => value > rate) ?? SPEECH_RATES[0],
    }));
}
