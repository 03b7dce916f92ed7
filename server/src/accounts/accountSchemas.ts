import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { subscriptionSchema } from '../subscriptions/subscriptionSchemas.js';
import { authProviderEnum } from './accountTables.js';

/** Excludes the UTC offsets and timestamps that Temporal accepts in place of a name. */
const ZONE_NAME_PATTERN = /^[a-z][\w/+-]*$/i;

/** Asks Temporal, which computes with the zone, because Intl also accepts names such as "PST". */
function isKnownTimezone(timeZone: string): boolean {
    try {
        Temporal.Now.zonedDateTimeISO(timeZone);
        return ZONE_NAME_PATTERN.test(timeZone);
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
