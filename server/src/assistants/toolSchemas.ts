import { z } from 'zod';
import { itemSchema } from '../items/itemSchemas.js';

export const itemIdInputSchema = z.object({
    id: z.uuid().describe('The id of an item, as returned by another tool'),
});

/** The fields that help an assistant choose; the others would only fill its context window. */
export const itemSummarySchema = itemSchema.pick({
    id: true,
    title: true,
    author: true,
    sourceId: true,
    sourceTitle: true,
    url: true,
    minutes: true,
    status: true,
    failureCause: true,
    state: true,
    isRead: true,
    isSummary: true,
    publishedAt: true,
    savedAt: true,
});

export const summaryListSchema = z.object({ items: z.array(itemSummarySchema) });

export const summaryPageSchema = summaryListSchema.extend({ nextCursor: z.string().nullable() });

export const searchMatchesSchema = z.object({
    items: z.array(itemSummarySchema.extend({ snippet: z.string() })),
});

export const itemTextSchema = itemSummarySchema.extend({
    text: z.string(),
    nextOffset: z.int().nullable(),
});

export type ItemText = z.infer<typeof itemTextSchema>;
