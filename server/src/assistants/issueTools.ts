import { z } from 'zod';
import { createIssue } from '../issues/createIssue.js';
import { getIssue, loadIssueDetail } from '../issues/issueQueries.js';
import { createIssueBodySchema, issueSchema } from '../issues/issueSchemas.js';
import { getItem } from '../items/itemQueries.js';
import { listQueuedItems } from '../items/queue.js';
import { updateItem } from '../items/updateItem.js';
import { defineTool, type ToolRegistration } from './defineTool.js';
import { itemIdInputSchema, itemSummarySchema, summaryListSchema } from './toolSchemas.js';

export const issueTools: ToolRegistration[] = [
    defineTool(
        {
            name: 'list_queue',
            title: 'List the queue',
            description:
                'List the items queued for the next issue, in order. Call it before build_issue to see what the reader has queued and whether every item is "ready".',
            annotations: { readOnlyHint: true, openWorldHint: false },
            inputSchema: z.object({}),
            resultSchema: summaryListSchema,
        },
        async ({ context, userId }) => ({ items: await listQueuedItems(context.database, userId) }),
    ),
    defineTool(
        {
            name: 'queue_item',
            title: 'Queue an item',
            description:
                'Add an item to the end of the queue for the next issue. An item that is already queued keeps its position.',
            annotations: { destructiveHint: false, idempotentHint: true, openWorldHint: false },
            inputSchema: itemIdInputSchema,
            resultSchema: itemSummarySchema,
        },
        ({ context, userId }, { id }) =>
            updateItem(context.database, userId, id, { state: 'queued' }),
    ),
    defineTool(
        {
            name: 'unqueue_item',
            title: 'Unqueue an item',
            description:
                'Take an item out of the queue and leave it in the inbox. An item that is not queued stays as it is.',
            annotations: { destructiveHint: false, idempotentHint: true, openWorldHint: false },
            inputSchema: itemIdInputSchema,
            resultSchema: itemSummarySchema,
        },
        async ({ context, userId }, { id }) => {
            const item = await getItem(context.database, userId, id);
            if (item.state !== 'queued') return item;
            return updateItem(context.database, userId, id, { state: 'inbox' });
        },
    ),
    defineTool(
        {
            name: 'build_issue',
            title: 'Build and send an issue',
            description:
                'Typeset the queued items whose status is "ready" as an issue and send it to the reader\'s devices: "mailin" is a Kindle or similar, "tablet" a reMarkable. Sent items are archived, and a sent issue cannot be recalled. Returns at once; follow it with get_issue.',
            annotations: { destructiveHint: false, idempotentHint: false },
            inputSchema: createIssueBodySchema,
            resultSchema: issueSchema,
        },
        ({ context, userId }, { targets }) =>
            createIssue(context.database, userId, { targets, trigger: 'assistant' }),
    ),
    defineTool(
        {
            name: 'get_issue',
            title: 'Check an issue',
            description: "Get an issue's build status and the status of each of its deliveries.",
            annotations: { readOnlyHint: true, openWorldHint: false },
            inputSchema: z.object({ id: z.uuid().describe('The id that build_issue returned') }),
            resultSchema: issueSchema,
        },
        async ({ context: { database }, userId }, { id }) =>
            loadIssueDetail(database, await getIssue(database, userId, id)),
    ),
];
