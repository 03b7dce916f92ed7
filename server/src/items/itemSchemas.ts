import { z } from 'zod';
import { dateTimeSchema, timeCursorSchema } from '../http/commonSchemas.js';
import {
    fileFormatEnum,
    ITEM_FAILURE_CAUSES,
    itemOriginEnum,
    itemStateEnum,
    itemStatusEnum,
} from './itemTables.js';

const MAX_SHARED_TEXT_LENGTH = 20_000;

const itemStateSchema = z.enum(itemStateEnum.enumValues).meta({ id: 'ItemState' });
const readPositionSchema = z
    .number()
    .min(0)
    .describe('Index of the first visible block, plus the fraction of it that is scrolled past');

export const itemSchema = z
    .object({
        id: z.uuid(),
        origin: z.enum(itemOriginEnum.enumValues),
        sourceId: z.uuid().nullable(),
        sourceTitle: z.string().nullable(),
        url: z.string().nullable(),
        fileFormat: z.enum(fileFormatEnum.enumValues).nullable(),
        title: z.string(),
        author: z.string().nullable(),
        language: z.string().nullable(),
        thumbnailImageId: z.string().nullable(),
        wordCount: z.int(),
        minutes: z.int().describe('0 until the text has been fetched'),
        isSummary: z.boolean(),
        status: z.enum(itemStatusEnum.enumValues),
        failureCause: z.enum(ITEM_FAILURE_CAUSES).meta({ id: 'ItemFailureCause' }).nullable(),
        state: itemStateSchema,
        queuePosition: z.int().nullable(),
        reservedIssueId: z
            .uuid()
            .nullable()
            .describe('Set while the item is being sent in this issue'),
        isRead: z.boolean(),
        readProgress: z.number(),
        readPosition: readPositionSchema,
        publishedAt: dateTimeSchema.nullable(),
        savedAt: dateTimeSchema,
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'Item' });

export const itemDetailSchema = itemSchema
    .extend({ html: z.string().nullable() })
    .meta({ id: 'ItemDetail' });

export const itemPageSchema = z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id: 'ItemPage' });

export const itemCountsSchema = z
    .object({
        unreadCount: z.int().describe('Counting stops at 1,000'),
        hasItems: z.boolean().describe('Whether the account has any item, archived ones included'),
    })
    .meta({ id: 'ItemCounts' });

export const listItemsQuerySchema = z.object({
    filter: z
        .enum(['all', 'unread', 'queued', 'feeds', 'newsletters', 'files', 'archived'])
        .meta({ id: 'ItemFilter' })
        .default('all'),
    sourceId: z.uuid().optional(),
    cursor: timeCursorSchema.optional(),
});

export type ListItemsQuery = z.output<typeof listItemsQuerySchema>;

export const saveLinkBodySchema = z.object({
    url: z
        .string()
        .max(MAX_SHARED_TEXT_LENGTH)
        .describe('A web address, or text that contains one'),
    origin: z.enum(['link', 'share']).default('link'),
    queue: z.boolean().default(false).describe('Also queue the item for the next issue'),
});

export const itemChangesSchema = z
    .object({
        state: itemStateSchema,
        queuePosition: z
            .int()
            .min(0)
            .max(1_000_000_000)
            .describe('With state "queued": restores an earlier position. Default: the end'),
        isRead: z.boolean(),
        readProgress: z.number().min(0).max(1),
        readPosition: readPositionSchema,
    })
    .partial()
    .meta({ id: 'ItemChanges' });

export type ItemChanges = z.output<typeof itemChangesSchema>;
