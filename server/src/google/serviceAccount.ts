import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { createFileSchema } from '../config/fileVariables.js';

const keyFileSchema = z
    .object({
        project_id: z.string(),
        client_email: z.string(),
        private_key: z.string(),
        token_uri: z.url(),
    })
    .transform((keyFile) => ({
        projectId: keyFile.project_id,
        email: keyFile.client_email,
        privateKey: createPrivateKey(keyFile.private_key),
        tokenUrl: keyFile.token_uri,
    }));

export type ServiceAccount = z.output<typeof keyFileSchema>;

/** An environment variable that holds the path of a service account's JSON key. */
export const serviceAccountFileSchema = createFileSchema('a service account JSON key', (bytes) =>
    keyFileSchema.parse(JSON.parse(bytes.toString())),
);
