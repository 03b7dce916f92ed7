import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Router, urlencoded, type Request } from 'express';
import { jwtVerify } from 'jose';
import { writeTemporaryFile } from '../temporaryFiles.js';
import type { TestSite } from '../testSite.js';

const CLIENT_EMAIL = 'server@inkfold-test.example';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

export interface GoogleTokenMock {
    /** A service account key for the project "inkfold-test", whose `token_uri` is this mock. */
    keyFilePath: string;
    /** Returns the scope of the request's bearer token, if this mock issued the token. */
    findGrantedScope: (request: Request) => string | undefined;
}

/** Serves Google's OAuth token endpoint for one generated service account. */
export async function startGoogleTokenMock(site: TestSite): Promise<GoogleTokenMock> {
    const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const scopeByAuthorization = new Map<string | undefined, string>();

    const router = Router().post('/', urlencoded(), async (request, response) => {
        const { payload } = await jwtVerify(request.body.assertion, publicKey, {
            issuer: CLIENT_EMAIL,
            audience: tokenUrl,
            requiredClaims: ['iat', 'exp', 'scope'],
        });
        if (request.body.grant_type !== GRANT_TYPE) {
            return response.status(400).json({ error: 'unsupported_grant_type' });
        }

        const accessToken = randomUUID();
        scopeByAuthorization.set(`Bearer ${accessToken}`, String(payload.scope));
        return response.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
    });
    const tokenUrl: string = site.serveHandler(router);

    const keyFile = {
        type: 'service_account',
        project_id: 'inkfold-test',
        client_email: CLIENT_EMAIL,
        private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
        token_uri: tokenUrl,
    };
    return {
        keyFilePath: await writeTemporaryFile(JSON.stringify(keyFile)),
        findGrantedScope: (request) => scopeByAuthorization.get(request.get('authorization')),
    };
}
