import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { listDevices } from '../devices/deviceQueries.js';
import type { Device } from '../devices/deviceTables.js';
import { ApiError } from '../http/apiError.js';
import { issues } from '../issues/issueTables.js';
import { enqueueJobs } from '../jobs/enqueueJob.js';
import { deliveries, type Delivery, type DeliveryTarget } from './deliveryTables.js';

const APP_TARGET = { kind: 'app', name: 'Inkfold' } as const;

/** Returns the devices that `targets` names, or all of the user's devices if it is omitted. */
export async function listTargetDevices(
    database: Database,
    userId: string,
    targets?: DeliveryTarget[],
): Promise<Device[]> {
    const devices = await listDevices(database, userId);
    if (!targets) return devices;

    const missingTarget = targets.find(
        (target) => target !== 'app' && !devices.some((device) => device.kind === target),
    );
    if (missingTarget) {
        throw new ApiError('device_not_linked', `No device is linked for target=${missingTarget}`);
    }
    return devices.filter((device) => targets.includes(device.kind));
}

/** An `app` delivery always succeeds and archives the items, so it exists only without a device. */
export function insertDeliveries(
    transaction: Database,
    issueId: string,
    devices: Device[],
): Promise<Delivery[]> {
    const targets = devices.length > 0 ? devices : [APP_TARGET];
    return transaction
        .insert(deliveries)
        .values(targets.map(({ kind, name }) => ({ issueId, target: kind, targetName: name })))
        .onConflictDoNothing()
        .returning();
}

export function matchUserDeliveries(database: Database, userId: string): SQL {
    return inArray(
        deliveries.issueId,
        database.select({ id: issues.id }).from(issues).where(eq(issues.userId, userId)),
    );
}

export function listDeliveries(database: Database, issueIds: string[]): Promise<Delivery[]> {
    return database
        .select()
        .from(deliveries)
        .where(inArray(deliveries.issueId, issueIds))
        .orderBy(deliveries.target);
}

export async function updateDelivery(
    database: Database,
    deliveryId: string,
    changes: Partial<Delivery>,
): Promise<void> {
    await database.update(deliveries).set(changes).where(eq(deliveries.id, deliveryId));
}

/** Ends the retry delay of the matching deliveries. A due or running attempt is not repeated. */
export async function retryDeliveriesNow(
    transaction: Database,
    condition: SQL | undefined,
): Promise<void> {
    const rows = await transaction
        .update(deliveries)
        .set({ nextAttemptAt: null, error: null })
        .where(and(condition, gt(deliveries.nextAttemptAt, new Date())))
        .returning({ id: deliveries.id });
    await enqueueJobs(
        transaction,
        'sendDelivery',
        rows.map(({ id }) => id),
    );
}

/** Sends the user's pending deliveries to a newly linked device, from their first part. */
export async function redirectPendingDeliveries(
    transaction: Database,
    device: Device,
): Promise<void> {
    const isPendingForDevice = and(
        matchUserDeliveries(transaction, device.userId),
        eq(deliveries.target, device.kind),
        eq(deliveries.status, 'pending'),
    );
    await transaction
        .update(deliveries)
        .set({ targetName: device.name, sentPartCount: 0 })
        .where(isPendingForDevice);
    await retryDeliveriesNow(transaction, isPendingForDevice);
}
