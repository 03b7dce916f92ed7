import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { once } from 'node:events';
import {
    createSecureServer,
    type Http2ServerRequest,
    type Http2Session,
    type IncomingHttpHeaders,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify } from 'jose';
import { afterAll } from 'vitest';
import type { Environment } from '../../src/config/environment.js';
import { writeTemporaryFile } from '../temporaryFiles.js';

const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

interface ApnsReply {
    status: number;
    reason?: string;
}

interface ApnsMock {
    environment: Environment;
    requests: { headers: IncomingHttpHeaders; payload: unknown }[];
    /** A device token without an entry is accepted. */
    replyByToken: Map<string, ApnsReply>;
}

async function createLoopbackCertificate(): Promise<{ key: string; cert: string }> {
    const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
    const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
    const certificate = await X509CertificateGenerator.createSelfSigned({
        name: 'CN=APNs mock',
        keys,
        signingAlgorithm: algorithm,
        extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
    });
    return {
        key: exportPrivateKey(KeyObject.from(keys.privateKey)),
        cert: certificate.toString('pem'),
    };
}

function exportPrivateKey(key: KeyObject): string {
    return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Serves the APNs provider API over HTTP/2 and TLS for one test file. */
export async function startApnsMock(): Promise<ApnsMock> {
    const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const requests: ApnsMock['requests'] = [];
    const replyByToken: ApnsMock['replyByToken'] = new Map();

    async function handleRequest(request: Http2ServerRequest): Promise<ApnsReply> {
        requests.push({ headers: request.headers, payload: await json(request) });
        const providerToken = request.headers.authorization?.replace(/^bearer /, '') ?? '';
        const verifiedToken = await jwtVerify(providerToken, publicKey, {
            issuer: TEAM_ID,
            maxTokenAge: '1 hour',
        }).catch(() => null);
        if (verifiedToken?.protectedHeader.kid !== KEY_ID) {
            return { status: 403, reason: 'InvalidProviderToken' };
        }
        return replyByToken.get(request.url.replace('/3/device/', '')) ?? { status: 200 };
    }

    const tlsOptions = await createLoopbackCertificate();
    const server = createSecureServer(tlsOptions, (request, response) => {
        void handleRequest(request).then(({ status, reason }) =>
            response.writeHead(status).end(reason ? JSON.stringify({ reason }) : ''),
        );
    });
    const sessions: Http2Session[] = [];
    server.on('session', (session) => sessions.push(session));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    afterAll(() => {
        for (const session of sessions) session.destroy();
        server.close();
    });

    const environment = {
        APNS_BUNDLE_ID: 'test.inkfold',
        APNS_TEAM_ID: TEAM_ID,
        APNS_KEY_ID: KEY_ID,
        APNS_KEY_FILE: await writeTemporaryFile(exportPrivateKey(privateKey)),
        APNS_URL: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
        APNS_CA_FILE: await writeTemporaryFile(tlsOptions.cert),
    };
    return { environment, requests, replyByToken };
}
