import { ApiError } from '../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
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

    const bytes = Buffer.from(await context.typesettingPool.runTask('typesetTestPage'));
    try {
        await trackDeviceStatus(context.database, device, () =>
            mailEpub(context, device, { fileName: TEST_PAGE_FILE_NAME, bytes }),
        );
    } catch (error) {
        if (!(error instanceof DeviceError)) throw error;
        context.logger.warn({ error, deviceId: device.id }, 'Sending a test page failed');
        throw error.failureCause === 'address_rejected'
            ? new ApiError('invalid_device_address', 'The mail relay rejected the address')
            : new ApiError('mail_unavailable', 'The mail relay did not accept the test page');
    }
}
