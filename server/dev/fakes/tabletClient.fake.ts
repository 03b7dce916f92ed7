import { Router, type Request } from 'express';
import { authenticateRequest } from '../../src/auth/authenticateRequest.js';
import { DeviceError } from '../../src/devices/deviceError.js';
import { findDevice } from '../../src/devices/deviceQueries.js';
import type { TabletClient, TabletDocument } from '../../src/devices/tabletClient.js';
import { decryptLinkToken } from '../../src/devices/tabletLink.js';
import { ApiError } from '../../src/http/apiError.js';
import { generateToken } from '../../src/security/secrets.js';
import type { ServerContext } from '../../src/serverContext.js';

/** The only eight-letter pairing code that the fake refuses. */
export const REFUSED_PAIRING_CODE = 'rejected';

export interface FakeTabletClient extends TabletClient {
    listDocuments: (deviceToken: string) => TabletDocument[];
    isRevoked: (deviceToken: string) => boolean;
}

/** A token is valid until it is revoked, so links survive a restart of the dev server. */
export function createFakeTabletClient(): FakeTabletClient {
    const revokedTokens = new Set<string>();
    const documentsByToken = new Map<string, TabletDocument[]>();
    const listDocuments = (deviceToken: string): TabletDocument[] =>
        documentsByToken.get(deviceToken) ?? [];

    return {
        pairDevice: async (code) => (code === REFUSED_PAIRING_CODE ? null : generateToken()),
        uploadPdf: async (deviceToken, document) => {
            if (revokedTokens.has(deviceToken)) {
                throw new DeviceError('link_revoked', 'The device token is revoked');
            }
            documentsByToken.set(deviceToken, [...listDocuments(deviceToken), document]);
        },
        unpairDevice: async (deviceToken) => {
            revokedTokens.add(deviceToken);
        },
        listDocuments,
        isRevoked: (deviceToken) => revokedTokens.has(deviceToken),
    };
}

/** Each route acts on the tablet of the user whose session token the request carries. */
export function createTabletControlRouter(fake: FakeTabletClient, context: ServerContext): Router {
    async function getDeviceToken(request: Request): Promise<string> {
        const { userId } = await authenticateRequest(context, request);
        const tablet = await findDevice(context.database, userId, 'tablet');
        if (!tablet) throw new ApiError('device_not_linked', 'No tablet is linked');
        return decryptLinkToken(context.config, tablet);
    }

    return Router()
        .post('/tablet/revoke', async (request, response) => {
            await fake.unpairDevice(await getDeviceToken(request));
            response.status(204).end();
        })
        .get('/tablet/documents', async (request, response) => {
            const documents = fake
                .listDocuments(await getDeviceToken(request))
                .map(({ title, bytes }) => ({ title, byteCount: bytes.length }));
            response.json({ documents });
        });
}
