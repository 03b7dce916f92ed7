import type { Logger } from 'pino';
import type { Environment } from '../config/environment.js';
import type { TabletClient } from './tabletClient.js';

export function createRemarkableClient(_environment: Environment, _logger?: Logger): TabletClient {
    return {};
}
