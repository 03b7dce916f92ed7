import { Router } from 'express';
import type { PushSender } from '../../src/push/pushSender.js';
import type { ServerContext } from '../../src/serverContext.js';

export type FakePushSender = PushSender;

export function createFakePushSender(): FakePushSender {
    return {};
}

export function createPushControlRouter(_fake: FakePushSender, _context: ServerContext): Router {
    return Router();
}
