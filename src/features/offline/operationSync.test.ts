import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { configureApi } from '@/api/client';
import { setServerReachable } from '@/api/connectivity';
import { endSession, getSession, startSession } from '@/features/auth/stores/sessionStore';
import { enqueueOperation, loadOperations } from '@/features/offline/operationQueue';
import type { Operation } from '@/features/offline/operations';
import { readStoredOperations } from '@/features/offline/operationStorage';
import { RETRY_DELAY_MS, startOperationSync } from '@/features/offline/operationSync';
import {
    getPendingOperations,
    useOperationStore,
    waitForPendingOperations,
} from '@/features/offline/stores/operationStore';
import { submitOperation } from '@/features/offline/submitOperation';
import { createErrorResponse } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { createItem } from '@test/fixtures/item';
import { createItemApi, getRequestBodies, type ItemApi } from '@test/fixtures/itemApi';

const item = createItem();
const archive: Operation = { type: 'updateItem', item, changes: { state: 'archived' } };
const restore: Operation = { type: 'updateItem', item, changes: { state: 'inbox' } };
const save: Operation = {
    type: 'saveLink',
    url: 'https://example.org/a',
    origin: 'link',
    queue: false,
};

let api: ItemApi;
let stopSync: (() => void) | undefined;

/** Discards everything in memory, as a restart does, and signs in. */
async function restartSync(session = TEST_SESSION): Promise<void> {
    stopSync?.();
    endSession();
    startSession(session);
    await loadOperations();
    stopSync = startOperationSync(session.userId, async () => undefined);
}

async function reconnectAndSend(): Promise<void> {
    setServerReachable(true);
    await waitForPendingOperations();
}

beforeEach(async () => {
    api = createItemApi([item]);
    configureApi('http://localhost');
    setServerReachable(false);
    await restartSync();
});

afterEach(() => stopSync?.());

describe('sending', () => {
    it('sends operations in order after a restart', async () => {
        await Promise.all([archive, restore, archive].map(enqueueOperation));

        await restartSync();
        await reconnectAndSend();

        expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([
            { state: 'archived' },
            { state: 'inbox' },
            { state: 'archived' },
        ]);
    });

    it('does not send a confirmed operation again after a restart', async () => {
        await enqueueOperation(save);
        await reconnectAndSend();

        await restartSync();
        await reconnectAndSend();

        expect(api.getRequests('post', '/items')).toHaveLength(1);
    });

    it('coalesces progress updates and keeps the read state of an earlier one', async () => {
        const finished = { readProgress: 0.95, isRead: true };
        await enqueueOperation({ type: 'updateProgress', item, changes: finished });
        await enqueueOperation({ type: 'updateProgress', item, changes: { readProgress: 0.2 } });

        await restartSync();
        await reconnectAndSend();

        expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([
            { readProgress: 0.2, isRead: true },
        ]);
    });

    it('keeps an operation waiting when the server does not answer', async () => {
        await enqueueOperation(save);
        api.setReachable(false);

        await reconnectAndSend();

        expect(getPendingOperations()).toMatchObject([{ ...save, status: 'waiting' }]);
    });
});

describe('failures', () => {
    it('discards a pending archive that gets 404 and sends the rest', async () => {
        await Promise.all([archive, save].map(enqueueOperation));
        api.items = [];

        await reconnectAndSend();

        expect(getPendingOperations()).toEqual([]);
        expect(api.getRequests('post', '/items')).toHaveLength(1);
    });

    it('keeps a save that gets 404', async () => {
        api.setHandler('post', '/items', () => createErrorResponse(404, 'not_found'));
        await enqueueOperation(save);

        await reconnectAndSend();

        expect(getPendingOperations()).toMatchObject([{ ...save, status: 'failed' }]);
    });

    it('blocks only the operations on the target of a failed one', async () => {
        api.setHandler('patch', '/items/{id}', () => createErrorResponse(500, 'internal_error'));
        await Promise.all([archive, restore, save].map(enqueueOperation));

        setServerReachable(true);

        await waitFor(() => expect(api.getRequests('post', '/items')).toHaveLength(1));
        expect(getRequestBodies(api, 'patch', '/items/{id}')).toEqual([{ state: 'archived' }]);
    });

    it('marks an operation failed after three attempts without a response', async () => {
        api.setHandler('patch', '/items/{id}', () => Promise.reject(new Error('Connection reset')));
        await Promise.all([archive, save].map(enqueueOperation));

        for (let reconnectCount = 0; reconnectCount < 4; reconnectCount++) await reconnectAndSend();

        expect(getPendingOperations()).toMatchObject([{ ...archive, status: 'failed' }]);
    });

    it('retries a failed operation after RETRY_DELAY_MS', async () => {
        jest.useFakeTimers();
        api.setHandler('post', '/items', () => createErrorResponse(500, 'internal_error'));
        await enqueueOperation(save);
        await reconnectAndSend();

        await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

        await waitFor(() => expect(api.getRequests('post', '/items')).toHaveLength(2));
    });
});

describe('accounts', () => {
    it('sends an operation that got 401 after the same account signs in again', async () => {
        api.setHandler('post', '/items', () => createErrorResponse(401, 'unauthorized'));
        await enqueueOperation(save);
        await reconnectAndSend();
        await waitFor(() => expect(getSession()).toBeNull());
        api = createItemApi();

        await restartSync();
        await reconnectAndSend();

        expect(api.items).toMatchObject([{ url: save.url }]);
    });

    it('does not pass a change that is submitted after sign-out to the next account', async () => {
        endSession();
        await submitOperation(archive);

        await restartSync({ userId: 'user-2', token: 'other-token' });

        expect(getPendingOperations()).toEqual([]);
    });

    it('does not load the operations of another account', async () => {
        await enqueueOperation(save);

        await restartSync({ userId: 'user-2', token: 'other-token' });

        expect(getPendingOperations()).toEqual([]);
    });
});

describe('storage', () => {
    it('rejects and reverts an operation that cannot be stored', async () => {
        jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

        await expect(enqueueOperation(save)).rejects.toThrow('Disk full');

        expect(getPendingOperations()).toEqual([]);
    });

    it('keeps the operations that a failed read could not load', async () => {
        await enqueueOperation(save);
        jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database locked'));
        await restartSync();

        await enqueueOperation(archive);

        expect(useOperationStore.getState().storageStatus).toBe('unreadable');
        expect((await readStoredOperations(TEST_SESSION.userId)).operations).toHaveLength(2);
    });

    it('loads the other operations and reports a corrupt one', async () => {
        await enqueueOperation(save);
        await AsyncStorage.setItem(`operations.${TEST_SESSION.userId}.corrupt`, '{"type":');

        await restartSync();

        expect(useOperationStore.getState()).toMatchObject({
            operations: [save],
            storageStatus: 'unreadable',
        });
    });
});
