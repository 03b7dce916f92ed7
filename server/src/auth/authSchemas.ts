import { z } from 'zod';
import { timezoneSchema } from '../accounts/accountSchemas.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
    email: emailSchema,
    code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
    // A phone can report a zone that is newer than the server's time zone data.
    timezone: timezoneSchema.catch('UTC'),
});

export const sessionSchema = z
    .object({ token: z.string(), userId: z.uuid() })
    .meta({ id: 'Session' });
