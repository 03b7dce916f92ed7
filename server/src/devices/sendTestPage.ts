import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/apiError.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rateLimits.js';
import type { ServerContext } from '../serverContext.js';
import { DeviceError } from './deviceError.js';
import type { Device } from './deviceTables.js';
import { mailEpub } from './mailEpub.js';
import { trackDeviceStatus } from './trackDeviceStatus.js';

const TEST_PAGE_FILE_NAME = 'Inkfold test page.epub';

const TEST_PAGES_PER_USER: RateLimit = {
    name: 'test pages per user',
    maxCount: 5,
    windowSeconds: 3600,
    errorCode: 'rate_limited',
};

export async function sendTestPage(context: ServerContext, device: Device): Promise<void> {
    if (device.kind !== 'mailin') {
        throw new ApiError(
            'invalid_request',
            `A test page needs kind=mailin, got kind=${device.kind}`,
        );
    }
    await consumeRateLimit(context, TEST_PAGES_PER_USER, device.userId);

    const content = Buffer.from(await context.typesettingPool.runTask('typesetTestPage'));
    try {
        await trackDeviceStatus(context.database, device, () =>
            mailEpub(context, device, {
                messageKey: randomUUID(),
                fileName: TEST_PAGE_FILE_NAME,
                source: { content },
            }),
        );
    } catch (error) {
        if (!(error instanceof DeviceError)) throw error;
        context.logger.warn({ error, deviceId: device.id }, 'Sending a test page failed');
        if (error.failureCause === 'address_rejected') {
            throw new ApiError('invalid_device_address', 'The mail relay rejected the address');
        }
        await refundRateLimit(context, TEST_PAGES_PER_USER, device.userId);
        throw new ApiError('mail_unavailable', 'The mail relay did not accept the test page');
    }
}
