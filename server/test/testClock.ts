import { onTestFinished, vi } from 'vitest';

/** Freezes `Date` at `time` until the current test ends. Timers stay real. */
export function setClock(time: string | number | Date): void {
    vi.setSystemTime(time);
    onTestFinished(() => {
        vi.useRealTimers();
    });
}

export function advanceClock({ minutes }: { minutes: number }): void {
    setClock(Date.now() + minutes * 60_000);
}
