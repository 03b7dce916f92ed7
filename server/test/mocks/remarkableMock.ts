import { randomUUID } from 'node:crypto';
import { json, raw, Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { readBearerToken } from '../../src/auth/authenticateRequest.js';
import type { Environment } from '../../src/config/environment.js';
import type { TabletDocument } from '../../src/devices/tabletClient.js';
import type { TestSite } from '../testSite.js';

export const VALID_PAIRING_CODE = 'abcdefgh';

const pairingRequestSchema = z.strictObject({
    code: z.literal(VALID_PAIRING_CODE),
    deviceDesc: z.literal('browser-chrome'),
    deviceID: z.uuid(),
});

function requireToken(validTokens: Set<string>): RequestHandler {
    return (request, response, next) =>
        validTokens.has(readBearerToken(request)) ? next() : response.sendStatus(401);
}

function issueToken(validTokens: Set<string>): string {
    const token = randomUUID();
    validTokens.add(token);
    return token;
}

/** Serves the reMarkable cloud's auth and upload hosts. */
export function startRemarkableMock(site: TestSite): {
    environment: Environment;
    documents: TabletDocument[];
} {
    const deviceTokens = new Set<string>();
    const userTokens = new Set<string>();
    const documents: TabletDocument[] = [];

    const authRouter = Router()
        .post('/token/json/2/device/new', json(), (request, response) => {
            const isValid =
                request.get('authorization') === 'Bearer' &&
                pairingRequestSchema.safeParse(request.body).success;
            return isValid ? response.send(issueToken(deviceTokens)) : response.sendStatus(400);
        })
        .use(requireToken(deviceTokens))
        .post('/token/json/2/user/new', (_request, response) =>
            response.send(issueToken(userTokens)),
        )
        .post('/token/json/3/device/delete', (request, response) => {
            deviceTokens.delete(readBearerToken(request));
            return response.sendStatus(204);
        });

    const uploadRouter = Router()
        .use(requireToken(userTokens), raw({ type: 'application/pdf' }))
        .post('/doc/v2/files', (request, response) => {
            if (request.get('rm-source') !== 'RoR-Browser') return response.sendStatus(400);
            const metadata = JSON.parse(
                Buffer.from(request.get('rm-meta') ?? '', 'base64').toString(),
            );
            documents.push({ title: metadata.file_name, bytes: request.body });
            return response.status(201).json({ docID: randomUUID(), hash: randomUUID() });
        });

    return {
        environment: {
            REMARKABLE_AUTH_URL: site.serveHandler(authRouter),
            REMARKABLE_UPLOAD_URL: site.serveHandler(uploadRouter),
        },
        documents,
    };
}
