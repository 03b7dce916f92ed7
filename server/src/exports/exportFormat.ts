import { z } from 'zod';
import { toStorableText } from '../database/storableText.js';
import { highlightContentSchema } from '../highlights/highlightSchemas.js';
import { itemChangesSchema, itemSchema } from '../items/itemSchemas.js';

/** The files of a library export that an import reads. Each holds one JSON array. */
export const EXPORT_DATA_PATHS = {
    folders: 'inkfold/folders.json',
    sources: 'inkfold/sources.json',
    items: 'inkfold/items.json',
} as const;

const instantSchema = z.iso.datetime().regex(/^[12]/);

export const exportedFolderSchema = z.object({ name: z.string().trim().min(1) });

export const exportedSourceSchema = z.object({
    kind: z.enum(['feed', 'newsletter']),
    url: z.string().overwrite(toStorableText).min(1),
    title: z.string(),
    folderName: z.string().nullable(),
    muted: z.boolean(),
});

export type ExportedSource = z.output<typeof exportedSourceSchema>;

export const exportedItemSchema = itemSchema
    .pick({
        origin: true,
        sourceTitle: true,
        url: true,
        title: true,
        author: true,
        isSummary: true,
    })
    .extend({
        ...itemChangesSchema.required().shape,
        /** The `url` of one of the exported sources. */
        sourceUrl: z.string().nullable().default(null),
        queuePosition: itemChangesSchema.shape.queuePosition.unwrap().nullable(),
        language: z
            .string()
            .regex(/^[\w-]{2,35}$/)
            .nullable()
            .catch(null),
        publishedAt: instantSchema.nullable().catch(null),
        savedAt: instantSchema,
        /** This path and the next are relative to the root of the ZIP. */
        articlePath: z.string().nullable(),
        originalPath: z.string().nullable(),
        highlights: z.array(highlightContentSchema.safeExtend({ createdAt: instantSchema })),
    });

export type ExportedItem = z.output<typeof exportedItemSchema>;
