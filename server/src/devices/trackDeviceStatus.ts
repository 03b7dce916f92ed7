import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { DeviceError, type DeviceFailureCause } from './deviceError.js';
import { devices, type Device } from './deviceTables.js';

/** Other causes, such as an outage, say nothing about the link. */
const BROKEN_LINK_CAUSES: DeviceFailureCause[] = ['link_revoked', 'address_rejected'];

async function setDeviceStatus(
    database: Database,
    device: Device,
    status: Device['status'],
): Promise<void> {
    if (status === device.status) return;
    await database.update(devices).set({ status }).where(eq(devices.id, device.id));
}

/** Runs `sendToDevice` and updates the device's status from its outcome. Errors are rethrown. */
export async function trackDeviceStatus(
    database: Database,
    device: Device,
    sendToDevice: () => Promise<void>,
): Promise<void> {
    try {
        await sendToDevice();
    } catch (error) {
        if (error instanceof DeviceError && BROKEN_LINK_CAUSES.includes(error.failureCause)) {
            await setDeviceStatus(database, device, 'error');
        }
        throw error;
    }
    await setDeviceStatus(database, device, 'linked');
}
