import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid() });

/** A `Date` in a response, which JSON carries as an ISO 8601 string. */
export const dateTimeSchema = z.date().meta({ format: 'date-time' });

/** A name that a user types: one trimmed, non-empty line. */
export function createNameSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .min(1)
        .max(maxLength)
        .refine((name) => !/\p{Control}/u.test(name), 'must not contain control characters');
}
