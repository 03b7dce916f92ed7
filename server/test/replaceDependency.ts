import { onTestFinished } from 'vitest';
import type { ServerDependencies } from '../src/serverContext.js';
import type { TestServer } from './testServer.js';

/** Replaces one of the server's dependencies until the current test ends. */
export function replaceDependency<Name extends keyof ServerDependencies>(
    server: TestServer,
    name: Name,
    replacement: ServerDependencies[Name],
): void {
    const dependencies: ServerDependencies = server.context;
    const original = dependencies[name];
    dependencies[name] = replacement;
    onTestFinished(() => {
        dependencies[name] = original;
    });
}
