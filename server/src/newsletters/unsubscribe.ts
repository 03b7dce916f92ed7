import { FetchError } from '../fetching/fetchError.js';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { deleteSource, getSource } from '../sources/sourceQueries.js';

/** Sends the one-click request of RFC 8058, then deletes the source. Its items stay. */
export async function unsubscribeFromNewsletter(
    { database, fetchUrl }: ServerContext,
    userId: string,
    sourceId: string,
): Promise<void> {
    const { unsubscribeUrl, hasOneClickUnsubscribe } = await getSource(database, userId, sourceId);
    if (!unsubscribeUrl || !hasOneClickUnsubscribe) {
        throw new ApiError('invalid_request', `No one-click unsubscribe for sourceId=${sourceId}`);
    }
    try {
        await fetchUrl(unsubscribeUrl, {}, new URLSearchParams('List-Unsubscribe=One-Click'));
    } catch (error) {
        if (!(error instanceof FetchError)) throw error;
        throw new ApiError('unsubscribe_failed', `The request failed: cause=${error.failureCause}`);
    }
    await deleteSource(database, userId, sourceId);
}
