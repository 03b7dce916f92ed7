import { z } from 'zod';
import { FEED_FAILURE_CAUSES } from '../feeds/feedFailure.js';
import { createNameSchema, dateTimeSchema } from '../http/commonSchemas.js';
import { MAX_FOLDER_NAME_LENGTH, MAX_SOURCE_TITLE_LENGTH, sourceKindEnum } from './sourceTables.js';

export const sourceSchema = z
    .object({
        id: z.uuid(),
        folderId: z.uuid().nullable(),
        kind: z.enum(sourceKindEnum.enumValues),
        url: z.string().describe("The feed's address, or the newsletter's List-Id or sender"),
        siteUrl: z.string().nullable(),
        unsubscribeUrl: z.string().nullable().describe("The newsletter's unsubscribe page"),
        hasOneClickUnsubscribe: z
            .boolean()
            .describe('If false, the user unsubscribes by opening unsubscribeUrl'),
        title: z.string(),
        muted: z.boolean(),
        unreadCount: z.int(),
        lastFetchedAt: dateTimeSchema.nullable().describe('The last successful fetch'),
        errorCount: z.int().describe('Consecutive failed polls'),
        isFlagged: z.boolean().describe('True from the fifth consecutive failed poll'),
        failingSince: dateTimeSchema.nullable(),
        failureCause: z.enum(FEED_FAILURE_CAUSES).meta({ id: 'FeedFailureCause' }).nullable(),
    })
    .meta({ id: 'Source' });

export type SourceDetail = z.output<typeof sourceSchema>;

export const sourceListSchema = z
    .object({ sources: z.array(sourceSchema) })
    .meta({ id: 'SourceList' });

export const followFeedBodySchema = z.object({
    url: z.string().describe('The address of a feed, or of a site that has one'),
    folderId: z.uuid().nullish(),
});

export const sourceChangesSchema = z
    .object({
        muted: z.boolean(),
        folderId: z.uuid().nullable().describe('Null moves the source to Unfiled'),
        title: createNameSchema(MAX_SOURCE_TITLE_LENGTH),
    })
    .partial()
    .meta({ id: 'SourceChanges' });

export type SourceChanges = z.output<typeof sourceChangesSchema>;

export const folderSchema = z
    .object({ id: z.uuid(), name: z.string(), sortOrder: z.int() })
    .meta({ id: 'Folder' });

export const folderListSchema = z
    .object({ folders: z.array(folderSchema) })
    .meta({ id: 'FolderList' });

export const folderBodySchema = z.object({ name: createNameSchema(MAX_FOLDER_NAME_LENGTH) });
