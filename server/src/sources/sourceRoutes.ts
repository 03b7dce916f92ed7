import type { FeedFailureCause } from '../feeds/feedFailure.js';
import { MAX_FEED_URL_LENGTH } from '../feeds/feedTables.js';
import { pollFeed } from '../feeds/pollFeed.js';
import { MAX_BODY_MEGABYTES, MAX_REDIRECT_COUNT, TIMEOUT_SECONDS } from '../fetching/urlFetcher.js';
import { ApiError } from '../http/apiError.js';
import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { unsubscribeFromNewsletter } from '../newsletters/unsubscribe.js';
import { followFeed } from './followFeed.js';
import {
    deleteSource,
    getSource,
    getSourceDetail,
    listSources,
    updateSource,
} from './sourceQueries.js';
import {
    followFeedBodySchema,
    sourceChangesSchema,
    sourceListSchema,
    sourceSchema,
} from './sourceSchemas.js';

function createFollowError(cause: FeedFailureCause): ApiError {
    switch (cause) {
        case 'invalid_url':
            return new ApiError(
                'invalid_url',
                `url must be a web address of at most ${MAX_FEED_URL_LENGTH} characters`,
            );
        case 'not_a_feed':
        case 'not_found':
        case 'gone':
            return new ApiError('feed_not_found', `No feed at this address: cause=${cause}`);
        case 'too_large':
            return new ApiError(
                'feed_too_large',
                `The feed exceeds the limit of ${MAX_BODY_MEGABYTES} MB`,
            );
        case 'timed_out':
            return new ApiError(
                'feed_unreachable',
                `The feed did not load within ${TIMEOUT_SECONDS} seconds`,
            );
        case 'too_many_redirects':
            return new ApiError(
                'feed_unreachable',
                `The feed exceeds the limit of ${MAX_REDIRECT_COUNT} redirects`,
            );
        default:
            return new ApiError('feed_unreachable', `Cannot fetch the feed: cause=${cause}`);
    }
}

export const sourceRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'listSources',
            summary: 'List feeds and newsletters by title',
            method: 'get',
            path: '/sources',
            access: 'user',
            response: sourceListSchema,
        },
        async ({ context, userId }) => ({ sources: await listSources(context.database, userId) }),
    ),
    defineRoute(
        {
            operationId: 'followFeed',
            summary: "Follow a feed, given its address or its site's",
            method: 'post',
            path: '/sources',
            access: 'user',
            body: followFeedBodySchema,
            response: sourceSchema,
            successStatuses: [201],
        },
        async ({ context, userId, body }) => {
            const result = await followFeed(context, userId, body);
            if (result.status === 'failed') throw createFollowError(result.cause);
            if (result.status === 'already_followed') {
                throw new ApiError(
                    'already_followed',
                    `The feed is already followed as sourceId=${result.sourceId}`,
                );
            }
            return getSourceDetail(context.database, userId, result.sourceId);
        },
    ),
    defineRoute(
        {
            operationId: 'updateSource',
            summary: 'Mute, move or rename a source',
            method: 'patch',
            path: '/sources/{id}',
            access: 'user',
            params: idParamsSchema,
            body: sourceChangesSchema,
            response: sourceSchema,
        },
        async ({ context, userId, params, body }) => {
            await updateSource(context.database, userId, params.id, body);
            return getSourceDetail(context.database, userId, params.id);
        },
    ),
    defineRoute(
        {
            operationId: 'deleteSource',
            summary: 'Unfollow a source; its items stay',
            method: 'delete',
            path: '/sources/{id}',
            access: 'user',
            params: idParamsSchema,
        },
        ({ context, userId, params }) => deleteSource(context.database, userId, params.id),
    ),
    defineRoute(
        {
            operationId: 'retrySource',
            summary: 'Poll a feed now; errorCount is 0 if the poll succeeded',
            method: 'post',
            path: '/sources/{id}/retry',
            access: 'user',
            params: idParamsSchema,
            response: sourceSchema,
        },
        async ({ context, userId, params }) => {
            const { feedId } = await getSource(context.database, userId, params.id);
            if (feedId) await pollFeed(context, feedId);
            return getSourceDetail(context.database, userId, params.id);
        },
    ),
    defineRoute(
        {
            operationId: 'unsubscribeFromNewsletter',
            summary: 'Ask the publisher to stop a newsletter, and delete its source',
            method: 'post',
            path: '/sources/{id}/unsubscribe',
            access: 'user',
            params: idParamsSchema,
        },
        ({ context, userId, params }) => unsubscribeFromNewsletter(context, userId, params.id),
    ),
];
