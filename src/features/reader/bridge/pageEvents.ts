import * as v from 'valibot';

const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Offsets count UTF-16 units in the text content of a top-level block. */
const textRangeSchema = v.object({
    startBlockIndex: indexSchema,
    startOffset: indexSchema,
    endBlockIndex: indexSchema,
    endOffset: indexSchema,
});

const passageSchema = v.object({ ...textRangeSchema.entries, text: v.string() });

const locationSchema = v.object({
    /** The index of the first visible block, plus the fraction of it that precedes the viewport. */
    position: v.pipe(v.number(), v.minValue(0)),
    progress: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    /** False while the page shows a position that the app restored. */
    hasMoved: v.boolean(),
    pagination: v.optional(v.object({ pageIndex: indexSchema, pageCount: indexSchema })),
});

const outlineEntrySchema = v.object({
    blockIndex: indexSchema,
    level: indexSchema,
    title: v.string(),
});

const sentenceSchema = v.object({ blockIndex: indexSchema, text: v.string() });

const pageEventSchema = v.variant('type', [
    v.object({ type: v.literal('loaded'), outline: v.array(outlineEntrySchema) }),
    v.object({ type: v.literal('locationChanged'), location: locationSchema }),
    v.object({ type: v.literal('controlsRequested'), isVisible: v.boolean() }),
    v.object({ type: v.literal('backgroundPressed') }),
    v.object({ type: v.literal('overlayToggled'), isOpen: v.boolean() }),
    v.object({
        type: v.literal('actionPressed'),
        action: v.picklist(['archive', 'openOriginal', 'close']),
    }),
    v.object({
        type: v.literal('linkPressed'),
        url: v.pipe(v.string(), v.regex(/^(https?:\/\/|mailto:)/)),
        text: v.string(),
    }),
    v.object({
        type: v.literal('imageRequested'),
        source: v.pipe(v.string(), v.regex(/^\/images\/[\w-]+\.\w+$/)),
    }),
    v.object({ type: v.literal('selectionChanged'), passage: v.nullable(passageSchema) }),
    v.object({ type: v.literal('highlightPressed'), highlightId: v.string() }),
    v.object({
        type: v.literal('sentencesListed'),
        sentences: v.array(sentenceSchema),
        currentBlockIndex: indexSchema,
    }),
]);

const messageSchema = v.pipe(v.string(), v.parseJson(), pageEventSchema);

export type TextRange = v.InferOutput<typeof textRangeSchema>;
export type Passage = v.InferOutput<typeof passageSchema>;
export type PageLocation = v.InferOutput<typeof locationSchema>;
export type OutlineEntry = v.InferOutput<typeof outlineEntrySchema>;
export type Sentence = v.InferOutput<typeof sentenceSchema>;

/** A message from the page script to the app. */
export type PageEvent = v.InferOutput<typeof pageEventSchema>;
export type PageEventOf<Type extends PageEvent['type']> = Extract<PageEvent, { type: Type }>;
export type PageAction = PageEventOf<'actionPressed'>['action'];

/** Returns null for an invalid message. The page displays third-party content, so it is untrusted. */
export function parsePageEvent(data: string): PageEvent | null {
    const result = v.safeParse(messageSchema, data);
    return result.success ? result.output : null;
}
