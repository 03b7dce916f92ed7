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

export function formatTimeCursor(time: Date, id: string): string {
    return `${time.toISOString()}_${id}`;
}

/** Reads the output of `formatTimeCursor`, and no time that PostgreSQL would refuse. */
export const timeCursorSchema = z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[12]/), z.uuid()]));
