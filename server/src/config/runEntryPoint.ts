import { ConfigurationError } from './environment.js';

/** Runs `entryPoint`. A `ConfigurationError` ends the process with a one-line message. */
export async function runEntryPoint(entryPoint: () => Promise<void>): Promise<void> {
    try {
        await entryPoint();
    } catch (error) {
        if (!(error instanceof ConfigurationError)) throw error;
        console.error(error.message);
        process.exit(1);
    }
}

/** Resolves at the first SIGINT or SIGTERM. Later signals do not interrupt the shutdown. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
    return new Promise((resolve) => {
        process.on('SIGINT', resolve);
        process.on('SIGTERM', resolve);
    });
}
