import type { Logger } from 'pino';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** An error that the operator must fix; entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

/** A variable that holds a URL to which paths are appended. */
export const baseUrlSchema = z
    .url({ protocol: /^https?$/, error: 'must be set to an http:// or https:// URL' })
    .transform((url) => url.replace(/\/$/, ''));

/** A variable that holds a comma-separated list. */
export function createListSchema(
    elementSchema: z.ZodType<string, string>,
): z.ZodType<string[], string> {
    return z
        .string()
        .transform((list) => list.split(',').map((element) => element.trim()))
        .pipe(z.array(elementSchema));
}

/** Validates `environment`, in which an empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
    schema: Schema,
    environment: Environment,
): z.output<Schema> {
    const setVariables = Object.fromEntries(
        Object.entries(environment).filter(([, value]) => value),
    );
    const result = schema.safeParse(setVariables, {
        error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
    });
    if (!result.success) {
        const problems = result.error.issues.map(
            (issue) => `${String(issue.path[0])}: ${issue.message}`,
        );
        throw new ConfigurationError(`Invalid configuration. ${problems.join('; ')}`);
    }
    return result.data;
}

/** Returns null, and logs `groupName`, if none of the group's variables is set. */
export function parseOptionalGroup<Schema extends z.ZodObject>(
    groupName: string,
    schema: Schema,
    environment: Environment,
    logger: Logger,
): z.output<Schema> | null {
    const variableNames = Object.keys(schema.shape);
    if (variableNames.some((name) => environment[name])) {
        return parseEnvironment(schema, environment);
    }
    logger.warn({ variableNames }, `${groupName} is disabled because its variables are not set`);
    return null;
}
