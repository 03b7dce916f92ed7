import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** An environment variable that holds a path. Its value becomes the result of `parseFile`. */
export function createFileSchema<Content>(
    description: string,
    parseFile: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
    return z.string().transform((filePath, context) => {
        try {
            return parseFile(readFileSync(filePath));
        } catch {
            // A parser's message can quote the file, which holds a secret.
            context.addIssue(`must be the path of a readable file that holds ${description}`);
            return z.NEVER;
        }
    });
}

export const privateKeyFileSchema = createFileSchema('a PEM private key', createPrivateKey);
