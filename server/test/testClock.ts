import { onTestFinished, vi } from 'vitest';
import { MS_PER_DAY, MS_PER_MINUTE } from '../src/units.js';
import type { TestServer } from './testServer.js';

/** Freezes `Date` at `time` until the current test ends. Timers stay real. */
export function setClock(time: string | number | Date): void {
    vi.setSystemTime(time);
    onTestFinished(() => {
        vi.useRealTimers();
    });
}

export function advanceClock({ minutes }: { minutes: number }): void {
    setClock(Date.now() + minutes * MS_PER_MINUTE);
}

/** Advances the clock by each delay in turn and runs the jobs that are due after it. */
export async function runJobsAfter(server: TestServer, delaysMinutes: number[]): Promise<void> {
    for (const minutes of delaysMinutes) {
        advanceClock({ minutes });
        await server.runDueJobs();
    }
}

/** Returns the time `dayCount` days from now. */
export function addDays(dayCount: number): Date {
    return new Date(Date.now() + dayCount * MS_PER_DAY);
}

export async function runJobsAfterDays(server: TestServer, dayCount: number): Promise<void> {
    setClock(addDays(dayCount));
    await server.runDueJobs();
}
