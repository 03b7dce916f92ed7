import type { Logger } from 'pino';
import { parseOptionalGroup, type Environment } from '../config/environment.js';
import { apnsEnvironmentSchema, createApnsSender } from './apnsSender.js';
import { createFcmSender, fcmEnvironmentSchema } from './fcmSender.js';
import type { PushSender } from './pushSender.js';

export function createPushSender(environment: Environment, logger: Logger): PushSender {
    const apnsVariables = parseOptionalGroup(
        'iOS push',
        apnsEnvironmentSchema,
        environment,
        logger,
    );
    const fcmVariables = parseOptionalGroup(
        'Android push',
        fcmEnvironmentSchema,
        environment,
        logger,
    );
    return {
        ios: apnsVariables && createApnsSender(apnsVariables),
        android: fcmVariables && createFcmSender(fcmVariables),
    };
}
