import { z } from 'zod';
import { toStorableText } from '../database/storableText.js';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { itemSchema, listItemsQuerySchema } from '../items/itemSchemas.js';

const MAX_TEXT_LENGTH = 50_000;
const MAX_NOTE_LENGTH = 10_000;

const blockIndexSchema = z
    .int32()
    .min(0)
    .describe('Index of a top-level block of the article HTML');
const offsetSchema = z.int32().min(0).describe("UTF-16 offset in the block's text content");

/** What a highlight holds apart from its identity. */
export const highlightContentSchema = z
    .object({
        text: z.string().overwrite(toStorableText).min(1).max(MAX_TEXT_LENGTH),
        note: z.string().overwrite(toStorableText).trim().max(MAX_NOTE_LENGTH).nullish(),
        startBlockIndex: blockIndexSchema,
        startOffset: offsetSchema,
        endBlockIndex: blockIndexSchema,
        endOffset: offsetSchema,
    })
    .refine(
        ({ startBlockIndex, startOffset, endBlockIndex, endOffset }) =>
            startBlockIndex < endBlockIndex ||
            (startBlockIndex === endBlockIndex && startOffset < endOffset),
        'the range must end after its start',
    );

export const highlightInputSchema = highlightContentSchema
    .safeExtend({ itemId: z.uuid() })
    .meta({ id: 'HighlightInput' });

export type HighlightInput = z.output<typeof highlightInputSchema>;

export const highlightSchema = z
    .object({
        id: z.uuid(),
        ...highlightInputSchema.shape,
        note: z.string().nullable(),
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'Highlight' });

export const highlightListSchema = z
    .object({ highlights: z.array(highlightSchema) })
    .meta({ id: 'HighlightList' });

const highlightedArticleSchema = itemSchema
    .pick({ title: true, sourceTitle: true, author: true, url: true })
    .extend({
        itemId: z.uuid(),
        lastHighlightedAt: dateTimeSchema,
        highlights: z.array(highlightSchema),
    })
    .meta({ id: 'HighlightedArticle' });

export const highlightedArticlePageSchema = z
    .object({ articles: z.array(highlightedArticleSchema), nextCursor: z.string().nullable() })
    .meta({ id: 'HighlightedArticlePage' });

export type HighlightedArticlePage = z.input<typeof highlightedArticlePageSchema>;

export const highlightedArticlesQuerySchema = listItemsQuerySchema.pick({ cursor: true });

export type HighlightedArticlesQuery = z.output<typeof highlightedArticlesQuerySchema>;
