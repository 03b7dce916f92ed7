import type { Logger } from 'pino';
import { parseOptionalGroup, type Environment } from '../config/environment.js';
import { apnsVariablesSchema, createApnsSender } from './apnsSender.js';
import { createFcmSender, fcmVariablesSchema } from './fcmSender.js';
import type { PushSender } from './pushSender.js';

export function createPushSender(environment: Environment, logger: Logger): PushSender {
    const apnsVariables = parseOptionalGroup('iOS push', apnsVariablesSchema, environment, logger);
    const fcmVariables = parseOptionalGroup(
        'Android push',
        fcmVariablesSchema,
        environment,
        logger,
    );
    return {
        ios: apnsVariables && createApnsSender(apnsVariables),
        android: fcmVariables && createFcmSender(fcmVariables),
    };
}
