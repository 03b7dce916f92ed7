import type { Logger } from 'pino';
import type { Environment } from '../config/environment.js';
import type { PushSender } from './pushSender.js';

export function createPushSender(_environment: Environment, _logger?: Logger): PushSender {
    return {};
}
