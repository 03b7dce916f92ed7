import { z } from 'zod';
import { subscriptionSchema } from '../subscriptions/subscriptionSchemas.js';
import { authProviderEnum } from './accountTables.js';

function isKnownTimezone(timeZone: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

export const timezoneSchema = z.string().refine(isKnownTimezone, 'must be an IANA time zone');

export const accountSchema = z
    .object({
        id: z.uuid(),
        email: z.string(),
        authProvider: z.enum(authProviderEnum.enumValues),
        forwardingAddress: z.string(),
        senderAddress: z.string(),
        timezone: z.string(),
        subscription: subscriptionSchema,
    })
    .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;

export const accountChangesSchema = z.object({ timezone: timezoneSchema });
