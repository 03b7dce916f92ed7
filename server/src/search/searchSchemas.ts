import { z } from 'zod';
import { itemSchema } from '../items/itemSchemas.js';

export const searchQuerySchema = z.object({
    q: z.string().max(200).describe('Words, or their first letters, that must all occur'),
});

const searchResultSchema = itemSchema
    .extend({ snippet: z.array(z.object({ text: z.string(), isMatch: z.boolean() })) })
    .meta({ id: 'SearchResult' });

export const searchResultsSchema = z
    .object({
        items: z.array(searchResultSchema),
        isTruncated: z.boolean().describe('More items match; add a word to narrow the search'),
    })
    .meta({ id: 'SearchResponse' });
