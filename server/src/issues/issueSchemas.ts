import { z } from 'zod';
import { deliverySchema, deliveryTargetSchema } from '../deliveries/deliverySchemas.js';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { issueStatusEnum, issueTriggerEnum } from './issueTables.js';

const coverFields = {
    number: z.int(),
    title: z.string(),
    date: z.iso.date().describe("The date on the cover, in the user's time zone"),
    itemCount: z.int(),
    totalMinutes: z.int(),
};

export const issueSchema = z
    .object({
        id: z.uuid(),
        ...coverFields,
        itemIds: z.array(z.uuid()).describe('In reading order'),
        trigger: z.enum(issueTriggerEnum.enumValues),
        status: z.enum(issueStatusEnum.enumValues),
        deliveries: z.array(deliverySchema),
        fileNames: z
            .object({ epub: z.string(), pdf: z.string() })
            .nullable()
            .describe('Set once the status is "ready"'),
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'Issue' });

export type IssueDetail = z.output<typeof issueSchema>;

export const issuePageSchema = z
    .object({ issues: z.array(issueSchema), nextCursor: z.string().nullable() })
    .meta({ id: 'IssuePage' });

export const listIssuesQuerySchema = z.object({
    cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .transform(Number)
        .optional(),
});

/** Strict, because a misspelled `targets` would send the issue to every device. */
export const createIssueBodySchema = z.strictObject({
    targets: z
        .array(deliveryTargetSchema)
        .optional()
        .describe('Default: all devices. With no device among them, the issue is read in the app'),
});

const sectionFields = { title: z.string(), minutes: z.int() };

const contentsEntrySchema = z
    .object({
        itemId: z.uuid(),
        title: z.string(),
        author: z.string().nullable(),
        minutes: z.int(),
    })
    .meta({ id: 'IssueContentsEntry' });

const omittedItemSchema = z
    .object({
        itemId: z.uuid(),
        title: z.string(),
        reason: z.enum(['processing', 'failed', 'item_limit_reached']),
    })
    .meta({ id: 'OmittedItem' });

export type OmittedItem = z.output<typeof omittedItemSchema>;

export const issuePreviewSchema = z
    .object({
        ...coverFields,
        sections: z.array(z.object({ ...sectionFields, articles: z.array(contentsEntrySchema) })),
        omittedItems: z
            .array(omittedItemSchema)
            .describe('Left out of the issue; they stay queued'),
    })
    .meta({ id: 'IssuePreview' });

export type IssuePreview = z.output<typeof issuePreviewSchema>;

const issueArticleSchema = contentsEntrySchema
    .extend({ url: z.string().nullable(), language: z.string().nullable(), html: z.string() })
    .meta({ id: 'IssueArticle' });

export const issueContentSchema = z
    .object({
        id: z.uuid(),
        ...coverFields,
        sections: z.array(z.object({ ...sectionFields, articles: z.array(issueArticleSchema) })),
    })
    .meta({ id: 'IssueContent' });

export const returnedItemsSchema = z
    .object({ returnedCount: z.int() })
    .meta({ id: 'ReturnedItems' });
