import { Router } from 'express';
import type { TabletClient } from '../../src/devices/tabletClient.js';
import type { ServerContext } from '../../src/serverContext.js';

export type FakeTabletClient = TabletClient;

export function createFakeTabletClient(): FakeTabletClient {
    return {};
}

export function createTabletControlRouter(
    _fake: FakeTabletClient,
    _context: ServerContext,
): Router {
    return Router();
}
