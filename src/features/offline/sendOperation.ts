import { getApi, unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Item } from '@/api/generated/schema';
import { getTargetKey, type Operation } from '@/features/offline/operations';

/** Returns the items that the server changed: none if the operation's target no longer exists. */
export async function sendOperation(operation: Operation): Promise<Item[]> {
    try {
        return await callEndpoint(operation);
    } catch (error) {
        // A new link has no target that could be missing, so its 404 is a server fault.
        if (hasErrorCode(error, 'not_found') && operation.type !== 'saveLink') return [];
        throw error;
    }
}

async function callEndpoint(operation: Operation): Promise<Item[]> {
    const api = getApi();
    const params = { path: { id: getTargetKey(operation) } };

    switch (operation.type) {
        case 'saveLink': {
            const { url, origin, queue } = operation;
            return [await unwrapResponse(api.POST('/items', { body: { url, origin, queue } }))];
        }
        case 'updateItem':
        case 'updateProgress': {
            const body = operation.changes;
            return [await unwrapResponse(api.PATCH('/items/{id}', { params, body }))];
        }
        case 'retryItem':
            return [await unwrapResponse(api.POST('/items/{id}/retry', { params }))];
        case 'deleteItem':
            await unwrapResponse(api.DELETE('/items/{id}', { params }));
            return [];
        case 'reorderQueue': {
            const body = { itemIds: operation.itemIds };
            return (await unwrapResponse(api.PUT('/queue', { body }))).items;
        }
        case 'saveHighlight': {
            const body = operation.highlight;
            await unwrapResponse(api.PUT('/highlights/{id}', { params, body }));
            return [];
        }
        case 'deleteHighlight':
            await unwrapResponse(api.DELETE('/highlights/{id}', { params }));
            return [];
    }
}
