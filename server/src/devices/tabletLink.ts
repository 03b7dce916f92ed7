import type { ServerConfig } from '../config/serverConfig.js';
import { callExternalService } from '../externalServices.js';
import { ApiError } from '../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { decryptText, encryptText } from '../security/encryption.js';
import type { ServerContext } from '../serverContext.js';
import { DeviceError } from './deviceError.js';
import { findDevice } from './deviceQueries.js';
import type { Device } from './deviceTables.js';

const PAIRING_CODE_PATTERN = /^[a-z]{8}$/;

const PAIRING_ATTEMPTS_PER_USER: RateLimit = {
    name: 'pairing attempts per user',
    maxCount: 20,
    windowSeconds: 3600,
    errorCode: 'rate_limited',
};

/** Exchanges a pairing code, as the user typed it, for an encrypted device token. */
export async function pairTablet(
    context: ServerContext,
    userId: string,
    typedCode: string,
): Promise<string> {
    const code = typedCode.replace(/[\s-]/g, '').toLowerCase();
    if (!PAIRING_CODE_PATTERN.test(code)) {
        throw new ApiError('invalid_pairing_code', 'code must consist of 8 letters');
    }
    await consumeRateLimit(context, PAIRING_ATTEMPTS_PER_USER, userId);

    const deviceToken = await callExternalService(context.logger, 'tablet_unavailable', () =>
        context.tabletClient.pairDevice(code),
    );
    if (!deviceToken) {
        throw new ApiError('invalid_pairing_code', 'code is wrong, expired or already used');
    }
    return encryptText(deviceToken, context.config.encryptionKey);
}

/** A token encrypted with a previous key counts as revoked: only linking again replaces it. */
export function decryptLinkToken(config: ServerConfig, { id, linkToken }: Device): Promise<string> {
    if (!linkToken) throw new Error(`Device id=${id} has no linkToken`);
    return decryptText(linkToken, config.encryptionKey).catch((cause: unknown) => {
        throw new DeviceError('link_revoked', `Cannot decrypt linkToken of device id=${id}`, {
            cause,
        });
    });
}

/** Asks the service to revoke the token. A failure is only logged, so it never blocks unlinking. */
export async function unpairTablet(
    { config, logger, tabletClient }: ServerContext,
    tablet: Device,
): Promise<void> {
    try {
        await tabletClient.unpairDevice(await decryptLinkToken(config, tablet));
    } catch (error) {
        logger.warn({ error, deviceId: tablet.id }, 'Revoking a tablet link failed');
    }
}

/** Revokes the link of the user's tablet, if there is one, before their account is deleted. */
export async function revokeTabletLink(context: ServerContext, userId: string): Promise<void> {
    const tablet = await findDevice(context.database, userId, 'tablet');
    if (tablet) await unpairTablet(context, tablet);
}
