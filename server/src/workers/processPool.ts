import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';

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
}

export function createProcessPool<Tasks extends TaskMap<Tasks>>(
    options: ProcessPoolOptions,
): ProcessPool<Tasks> {
    // The worker has this module's extension: .ts when run from source, .js when built.
    const workerUrl = new URL(
        `../${options.workerModule}${path.extname(import.meta.url)}`,
        import.meta.url,
    );
    const pool = workerpool.pool(fileURLToPath(workerUrl), {
        workerType: 'process',
        maxWorkers: Math.min(options.maxProcessCount, availableParallelism()),
        forkOpts: {
            serialization: 'advanced',
            // In its own process group, a worker can finish its task after Ctrl-C.
            detached: true,
            // glibc otherwise keeps an arena per thread of sharp and Typst, about 40 MB a process.
            env: { ...process.env, MALLOC_ARENA_MAX: '2' },
            execArgv: [...process.execArgv, `--max-old-space-size=${options.maxHeapMegabytes}`],
        },
    });
    return {
        runTask: (name, ...parameters) =>
            Promise.resolve(pool.exec(name, parameters).timeout(options.taskTimeoutMs)),
        // Not awaited: workerpool never settles this promise if an idle worker has already died.
        close: () => void pool.terminate(true),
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
