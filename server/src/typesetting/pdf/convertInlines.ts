import { getInlineText } from '../../articles/articleText.js';
import type { Footnote, Inline, MathExpression, MathNode } from '../../articles/articleTree.js';
import {
    addLineBreaks,
    hasOverflowingToken,
    LINE_WIDTH_EM,
    ZERO_WIDTH_SPACE,
} from './lineBreaks.js';
import type { PdfInline } from './pdfTree.js';

/** A longer note would displace most of its page, so it becomes an endnote. */
const MAX_FOOTNOTE_LENGTH = 1200;
/** Deeper formulas exceed Typst's call depth. */
const MAX_MATH_DEPTH = 24;
const MARKER_SEPARATOR: PdfInline = { type: 'styled', style: 'sup', children: [','] };

export interface Note extends Footnote {
    /** Unique in the issue. */
    id: string;
    /** Set when the first reference to the note is converted. */
    placement?: 'pageBottom' | 'articleEnd';
}

export interface InlineContext {
    lineWidthEm: number;
    notes: Note[];
    /** Set in a table header, which is printed once per page and so cannot hold a note. */
    isRepeated?: boolean;
}

export function convertInlines(inlines: Inline[], context: InlineContext): PdfInline[] {
    // A token that spans several nodes can exceed the line although each of its parts fits.
    const breaksBetweenNodes =
        inlines.length > 1 && hasOverflowingToken(getInlineText(inlines), context.lineWidthEm);
    return inlines.flatMap((inline, index) => {
        const converted = convertInline(inline, context);
        // Markers 1 and 2 would otherwise read as 12.
        const isAdjacentMarker =
            inline.type === 'footnoteReference' && inlines[index - 1]?.type === inline.type;
        if (isAdjacentMarker) return [MARKER_SEPARATOR, ZERO_WIDTH_SPACE, converted];
        return breaksBetweenNodes ? [converted, ZERO_WIDTH_SPACE] : [converted];
    });
}

export function convertMath({ altText, children }: MathExpression): MathNode[] {
    return children.every((node) => isWithinDepth(node, MAX_MATH_DEPTH)) ? children : [altText];
}

function convertInline(inline: Inline, context: InlineContext): PdfInline {
    const { lineWidthEm } = context;
    switch (inline.type) {
        case 'text':
            return addLineBreaks(inline.text, lineWidthEm);
        case 'styled':
        case 'link':
            return { ...inline, children: convertInlines(inline.children, context) };
        case 'footnoteReference':
            return convertReference(inline.number, context);
        case 'inlineMath':
            return { type: 'inlineMath', nodes: convertMath(inline.math), maxWidthEm: lineWidthEm };
        case 'lineBreak':
            return inline;
    }
}

function convertReference(number: number, { notes, isRepeated }: InlineContext): PdfInline {
    const note = notes[number - 1];
    if (!note) throw new Error(`Reference to a missing footnote with number=${number}`);
    const reference: PdfInline = { type: 'noteReference', id: note.id, number };
    if (note.placement) return reference;

    const inlines = joinParagraphs(note);
    if (isRepeated || !inlines || getInlineText(inlines).length > MAX_FOOTNOTE_LENGTH) {
        note.placement = 'articleEnd';
        return reference;
    }
    note.placement = 'pageBottom';
    const children = convertInlines(inlines, { notes, lineWidthEm: LINE_WIDTH_EM });
    return { type: 'footnote', id: note.id, number, children };
}

/** Returns null if `note` holds anything but paragraphs. */
function joinParagraphs({ blocks }: Note): Inline[] | null {
    if (!blocks.every((block) => block.type === 'paragraph')) return null;
    return blocks
        .flatMap(({ children }): Inline[] => [{ type: 'lineBreak' }, ...children])
        .slice(1);
}

function isWithinDepth(node: MathNode, maxDepth: number): boolean {
    if (typeof node === 'string') return true;
    return maxDepth > 0 && node.children.every((child) => isWithinDepth(child, maxDepth - 1));
}
