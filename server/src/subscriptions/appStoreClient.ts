import { X509Certificate } from 'node:crypto';
import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';
import { z } from 'zod';
import { baseUrlSchema } from '../config/environment.js';
import { createFileSchema, privateKeyFileSchema } from '../config/fileVariables.js';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';

export const appStoreVariablesSchema = z.object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: privateKeyFileSchema,
    APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
        'an X.509 certificate',
        (bytes) => new X509Certificate(bytes).raw,
    ),
    APP_STORE_API_URL: baseUrlSchema.default('https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_API_URL: baseUrlSchema.default('https://api.storekit-sandbox.apple.com'),
});

export type AppStoreVariables = z.output<typeof appStoreVariablesSchema>;

/** Apple's API client, with the timeout and the configurable URL that it lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
    private readonly apiUrl: string;

    constructor(variables: AppStoreVariables, environment: Environment) {
        super(
            variables.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString(),
            variables.APP_STORE_KEY_ID,
            variables.APP_STORE_ISSUER_ID,
            variables.APP_STORE_BUNDLE_ID,
            environment,
        );
        this.apiUrl =
            environment === Environment.SANDBOX
                ? variables.APP_STORE_SANDBOX_API_URL
                : variables.APP_STORE_API_URL;
    }

    protected override makeFetchRequest(
        path: string,
        query: URLSearchParams,
        method: string,
        body: string | Buffer | undefined,
        headers: Record<string, string>,
    ): Promise<Response> {
        const url = `${this.apiUrl}${path}?${query.toString()}`;
        return fetch(url, { method, body, headers, timeout: EXTERNAL_SERVICE_TIMEOUT_MS });
    }
}
