import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { ConfigurationError } from './config/environment.js';

/** How long `close` waits for a connection's request or message in progress. */
export const CLOSE_TIMEOUT_MS = 10_000;

export interface Listener {
    port: number;
    close: () => Promise<void>;
}

/** Returns the bound port. `portVariableName` is the environment variable that selected it. */
export async function waitUntilListening(
    server: Server,
    portVariableName: string,
): Promise<number> {
    await once(server, 'listening').catch((error: Error) => {
        throw new ConfigurationError(
            `Cannot listen (${error.message}). Check HOST and ${portVariableName}`,
        );
    });
    return (server.address() as AddressInfo).port;
}
