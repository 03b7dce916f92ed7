import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import type { TypesettingTasks } from '../typesetting/typesettingTasks.js';
import { createProcessPool, isResourceLimitError, type ProcessPool } from './processPool.js';

function createShortLivedPool(taskTimeoutMs = 60_000): ProcessPool<TypesettingTasks> {
    const pool = createProcessPool<TypesettingTasks>({
        workerModule: 'typesetting/typesettingWorker',
        maxProcessCount: 2,
        maxHeapMegabytes: 256,
        taskTimeoutMs,
        idleTimeoutMs: 1,
    });
    onTestFinished(pool.close);
    return pool;
}

function countChildProcesses(): number {
    return process.getActiveResourcesInfo().filter((type) => type === 'ProcessWrap').length;
}

// `close` returns before its processes exit, and the count includes those of earlier tests.
beforeEach(async () => {
    await vi.waitUntil(() => countChildProcesses() === 0, { timeout: 60_000 });
});

describe('createProcessPool', () => {
    it('rejects a task that exceeds taskTimeoutMs with a resource limit error', async () => {
        const pool = createShortLivedPool(1);

        await expect(pool.runTask('typesetTestPage')).rejects.toSatisfy(isResourceLimitError);
    });

    it('stops its process after idleTimeoutMs', async () => {
        const pool = createShortLivedPool();

        await pool.runTask('typesetTestPage');

        expect(countChildProcesses()).toBe(1);
        await expect.poll(countChildProcesses).toBe(0);
    });

    it('starts a new process for a task after idleTimeoutMs', async () => {
        const pool = createShortLivedPool();
        await pool.runTask('typesetTestPage');
        await expect.poll(countChildProcesses).toBe(0);

        const bytes = await pool.runTask('typesetTestPage');

        expect(bytes.length).toBeGreaterThan(0);
    });

    it('completes a task that is running when idleTimeoutMs elapses', async () => {
        const pool = createShortLivedPool();
        await pool.runTask('typesetTestPage');

        // The second task has to start a process, so it ends long after the first.
        const [, bytes] = await Promise.all([
            pool.runTask('typesetTestPage'),
            pool.runTask('typesetTestPage'),
        ]);

        expect(bytes.length).toBeGreaterThan(0);
    });
});
