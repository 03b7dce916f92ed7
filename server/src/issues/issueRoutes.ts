import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { createIssue } from './createIssue.js';
import { MEDIA_TYPE_BY_FILE_KIND, sendIssueFile } from './issueFiles.js';
import { returnItemsToInbox } from './issueItems.js';
import { getIssue, listIssues, loadIssueDetail, loadIssueDetails } from './issueQueries.js';
import {
    createIssueBodySchema,
    issueContentSchema,
    issuePageSchema,
    issuePreviewSchema,
    issueSchema,
    listIssuesQuerySchema,
    returnedItemsSchema,
} from './issueSchemas.js';
import { listSnapshotSections } from './issueSnapshot.js';
import { previewIssue } from './planIssue.js';

function defineDownloadRoute(operationId: string, kind: 'epub' | 'pdf'): Route {
    return defineRoute(
        {
            operationId,
            summary: `Download an issue as ${kind.toUpperCase()}`,
            method: 'get',
            path: `/issues/{id}/${kind}`,
            access: 'user',
            params: idParamsSchema,
            responseMediaType: MEDIA_TYPE_BY_FILE_KIND[kind],
        },
        async ({ context, userId, params, response }) => {
            const issue = await getIssue(context.database, userId, params.id);
            await sendIssueFile(context.config, response, issue, kind);
        },
    );
}

export const issueRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'createIssue',
            summary: 'Build an issue from the queue and send it',
            method: 'post',
            path: '/issues',
            access: 'assistant',
            requiresSubscription: true,
            body: createIssueBodySchema,
            response: issueSchema,
            successStatuses: [201],
        },
        ({ context, userId, isAssistant, body }) =>
            createIssue(context.database, userId, {
                trigger: isAssistant ? 'assistant' : 'manual',
                targets: body.targets,
            }),
    ),
    defineRoute(
        {
            operationId: 'listIssues',
            summary: 'List issues, newest first',
            method: 'get',
            path: '/issues',
            access: 'user',
            query: listIssuesQuerySchema,
            response: issuePageSchema,
        },
        async ({ context: { database }, userId, query }) => {
            const { issues, nextCursor } = await listIssues(database, userId, query);
            return { issues: await loadIssueDetails(database, issues), nextCursor };
        },
    ),
    defineRoute(
        {
            operationId: 'previewIssue',
            summary: 'Get the cover and contents that building the queue now would give',
            method: 'get',
            path: '/issues/preview',
            access: 'user',
            response: issuePreviewSchema,
        },
        ({ context, userId }) => previewIssue(context.database, userId),
    ),
    defineRoute(
        {
            operationId: 'getIssue',
            summary: 'Get an issue with the status of its build and deliveries',
            method: 'get',
            path: '/issues/{id}',
            access: 'assistant',
            params: idParamsSchema,
            response: issueSchema,
        },
        async ({ context: { database }, userId, params }) =>
            loadIssueDetail(database, await getIssue(database, userId, params.id)),
    ),
    defineRoute(
        {
            operationId: 'getIssueContent',
            summary: "Get an issue's sections and articles with their text",
            method: 'get',
            path: '/issues/{id}/content',
            access: 'user',
            params: idParamsSchema,
            response: issueContentSchema,
        },
        async ({ context: { database }, userId, params }) => {
            const issue = await getIssue(database, userId, params.id);
            const sections = await listSnapshotSections(database, issue.id);
            return { ...issue, itemCount: issue.itemIds.length, sections };
        },
    ),
    defineDownloadRoute('downloadIssueEpub', 'epub'),
    defineDownloadRoute('downloadIssuePdf', 'pdf'),
    defineRoute(
        {
            operationId: 'returnIssueItems',
            summary: "Move an issue's archived items back to the inbox",
            method: 'post',
            path: '/issues/{id}/return-items',
            access: 'user',
            params: idParamsSchema,
            response: returnedItemsSchema,
        },
        async ({ context: { database }, userId, params }) => {
            const issue = await getIssue(database, userId, params.id);
            return { returnedCount: await returnItemsToInbox(database, issue) };
        },
    ),
];
