import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool, { type Pool } from 'workerpool';

const ALLOCATOR_ENVIRONMENT = {
    // glibc otherwise keeps an arena per thread of sharp and Typst, about 40 MB a process.
    MALLOC_ARENA_MAX: '2',
    // In bytes. glibc otherwise raises this threshold, and then retains freed image buffers.
    MALLOC_MMAP_THRESHOLD_: '131072',
};

type TaskMap<Tasks> = Record<keyof Tasks, (...parameters: never[]) => Promise<unknown>>;

/** Runs CPU-heavy tasks in child processes, which, unlike threads, can be killed in native code. */
export interface ProcessPool<Tasks extends TaskMap<Tasks>> {
    runTask: <Name extends keyof Tasks & string>(
        name: Name,
        ...parameters: Parameters<Tasks[Name]>
    ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
    close: () => void;
}

interface ProcessPoolOptions {
    /** The worker's module, relative to the source root and without an extension. */
    workerModule: string;
    maxProcessCount: number;
    maxHeapMegabytes: number;
    /** Measured from the start of the task, so time in the pool's queue does not count. */
    taskTimeoutMs: number;
    /** The processes exit after this time without a task, since they never shrink from their peak. */
    idleTimeoutMs?: number;
}

/** The pool starts each process when a task first needs it. */
function createWorkerPool(options: ProcessPoolOptions): Pool {
    // The worker has this module's extension: .ts when run from source, .js when built.
    const workerUrl = new URL(
        `../${options.workerModule}${path.extname(import.meta.url)}`,
        import.meta.url,
    );
    return workerpool.pool(fileURLToPath(workerUrl), {
        workerType: 'process',
        maxWorkers: Math.min(options.maxProcessCount, availableParallelism()),
        forkOpts: {
            serialization: 'advanced',
            // In its own process group, a worker can finish its task after Ctrl-C.
            detached: true,
            env: { ...process.env, ...ALLOCATOR_ENVIRONMENT },
            execArgv: [...process.execArgv, `--max-old-space-size=${options.maxHeapMegabytes}`],
        },
    });
}

export function createProcessPool<Tasks extends TaskMap<Tasks>>(
    options: ProcessPoolOptions,
): ProcessPool<Tasks> {
    let pool = createWorkerPool(options);
    let idleTimer: NodeJS.Timeout | undefined;

    function stopProcesses(): void {
        // Not awaited: workerpool never settles this promise if an idle worker has already died.
        void pool.terminate(true);
    }

    function replaceIdlePool(): void {
        if (pool.stats().activeTasks > 0) return;
        stopProcesses();
        pool = createWorkerPool(options);
    }

    function restartIdleTimer(): void {
        if (options.idleTimeoutMs === undefined) return;
        clearTimeout(idleTimer);
        idleTimer = setTimeout(replaceIdlePool, options.idleTimeoutMs).unref();
    }

    return {
        runTask: (name, ...parameters) => {
            const task = pool.exec(name, parameters).timeout(options.taskTimeoutMs);
            return Promise.resolve(task).finally(restartIdleTimer);
        },
        close: stopProcesses,
    };
}

/** Whether a task failed because it exceeded its timeout or its process died, as at the heap limit. */
export function isResourceLimitError(error: unknown): boolean {
    return (
        error instanceof workerpool.Promise.TimeoutError ||
        error instanceof workerpool.TerminateError
    );
}

/** Resolves to null if `task` exceeds a resource limit. */
export function catchResourceLimitError<Result>(task: Promise<Result>): Promise<Result | null> {
    return task.catch((error: unknown) => {
        if (isResourceLimitError(error)) return null;
        throw error;
    });
}
