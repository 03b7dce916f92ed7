import { eq } from 'drizzle-orm';
import { runWithUserLock } from '../accounts/accountQueries.js';
import { getOnlyRow } from '../database/database.js';
import { redirectPendingDeliveries } from '../deliveries/deliveryQueries.js';
import type { ServerContext } from '../serverContext.js';
import { findDevice } from './deviceQueries.js';
import type { LinkDeviceRequest } from './deviceSchemas.js';
import { devices, type Device } from './deviceTables.js';
import { parseMailInAddress } from './mailInAddress.js';
import { pairTablet, unpairTablet } from './tabletLink.js';

/** The new row has a new id, so a failing attempt on the previous link cannot mark it `error`. */
async function replaceDevice(
    context: ServerContext,
    values: typeof devices.$inferInsert,
): Promise<Device> {
    const { userId, kind } = values;
    const { device, previousDevice } = await runWithUserLock(
        context.database,
        userId,
        async (transaction) => {
            const previousDevice = await findDevice(transaction, userId, kind);
            if (previousDevice) {
                await transaction.delete(devices).where(eq(devices.id, previousDevice.id));
            }
            const device = getOnlyRow(await transaction.insert(devices).values(values).returning());
            await redirectPendingDeliveries(transaction, device);
            return { device, previousDevice };
        },
    );
    if (previousDevice?.kind === 'tablet') await unpairTablet(context, previousDevice);
    return device;
}

/** Links a device in place of the user's previous one of that kind. */
export async function linkDevice(
    context: ServerContext,
    userId: string,
    request: LinkDeviceRequest,
): Promise<Device> {
    if (request.kind === 'mailin') {
        const { address, name } = parseMailInAddress(request.address, context.config.mailDomain);
        return replaceDevice(context, { userId, kind: 'mailin', name, address });
    }
    const linkToken = await pairTablet(context, userId, request.code);
    return replaceDevice(context, { userId, kind: 'tablet', name: 'reMarkable', linkToken });
}

export async function unlinkDevice(context: ServerContext, device: Device): Promise<void> {
    await context.database.delete(devices).where(eq(devices.id, device.id));
    if (device.kind === 'tablet') await unpairTablet(context, device);
}
