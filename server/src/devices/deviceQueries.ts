import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { requireRow } from '../http/apiError.js';
import { devices, type Device } from './deviceTables.js';

export function listDevices(database: Database, userId: string): Promise<Device[]> {
    return database.select().from(devices).where(eq(devices.userId, userId)).orderBy(devices.kind);
}

export async function findDevice(
    database: Database,
    userId: string,
    kind: Device['kind'],
): Promise<Device | undefined> {
    return (await listDevices(database, userId)).find((device) => device.kind === kind);
}

export async function getDevice(
    database: Database,
    userId: string,
    deviceId: string,
): Promise<Device> {
    const rows = await database
        .select()
        .from(devices)
        .where(and(eq(devices.userId, userId), eq(devices.id, deviceId)));
    return requireRow(rows, 'device', deviceId);
}
