import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { StoredOperation } from '@/features/offline/operations';

/** Owns the links that are shared while no account is signed in. */
export const SIGNED_OUT_OWNER_ID = 'signedOut';

const envelopeSchema = v.object({ id: v.string(), type: v.string(), createdAtMs: v.number() });
const storedOperationSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.custom<StoredOperation>((value) => v.is(envelopeSchema, value)),
);

interface StoredQueue {
    operations: StoredOperation[];
    unreadableIds: string[];
}

// Each operation has its own key, so no write can replace operations that could not be read.
function getStorageKey(ownerId: string, operationId = ''): string {
    return `operations.${ownerId}.${operationId}`;
}

async function listOperationIds(ownerId: string): Promise<string[]> {
    const prefix = getStorageKey(ownerId);
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function readStoredOperations(ownerId: string): Promise<StoredQueue> {
    const ids = await listOperationIds(ownerId);
    const values = await Promise.all(
        ids.map((id) => AsyncStorage.getItem(getStorageKey(ownerId, id))),
    );
    const results = values.map((value) => v.safeParse(storedOperationSchema, value));

    return {
        operations: results.flatMap((result) => (result.success ? [result.output] : [])),
        unreadableIds: ids.filter((_id, index) => !results[index]?.success),
    };
}

export function writeStoredOperation(ownerId: string, operation: StoredOperation): Promise<void> {
    return AsyncStorage.setItem(getStorageKey(ownerId, operation.id), JSON.stringify(operation));
}

export function deleteStoredOperation(ownerId: string, operationId: string): Promise<void> {
    return AsyncStorage.removeItem(getStorageKey(ownerId, operationId));
}

export async function deleteStoredOperations(ownerId: string): Promise<void> {
    const ids = await listOperationIds(ownerId);
    await Promise.all(ids.map((id) => deleteStoredOperation(ownerId, id)));
}

/** Transfers the signed-out operations to `userId`. Their ids make a repeated transfer harmless. */
export async function transferSignedOutOperations(userId: string): Promise<void> {
    const { operations } = await readStoredOperations(SIGNED_OUT_OWNER_ID);
    for (const operation of operations) {
        await writeStoredOperation(userId, operation);
        await deleteStoredOperation(SIGNED_OUT_OWNER_ID, operation.id);
    }
}
