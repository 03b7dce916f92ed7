import { getInlineText } from '../../articles/articleText.js';
import type { Block, Inline } from '../../articles/articleTree.js';
import { isBoldHeading } from '../boldHeading.js';
import { convertInlines, convertMath, type InlineContext } from './convertInlines.js';
import { addLineBreaks, LINE_WIDTH_EM } from './lineBreaks.js';
import { canFloat, isShortTable, isStickyParagraph } from './pageBreaks.js';
import type { CodeLine, PdfBlock, PdfImage } from './pdfTree.js';
import { splitLongParagraph } from './splitLongParagraph.js';
import { getCellWidthEm, layOutTable } from './tableLayout.js';

const CONTAINER_INDENT_EM = 2.5;
const HEADING_SCALE = 1.45;
const MAX_VERSE_LINE_LENGTH = 120;
/** A stanza is kept on one page, which it could exceed in a narrower column. */
const MIN_STANZA_WIDTH_EM = 28;
const MAX_CODE_INDENT = 32;
const CODE_CHARACTER_WIDTH_EM = 0.45;
const TAB_SPACES = '    ';

interface BlockContext extends InlineContext {
    imagesBySrc: Map<string, PdfImage>;
}

type BlockOfType<Type> = Extract<Block, { type: Type }>;

export function convertBlocks(blocks: Block[], context: BlockContext): PdfBlock[] {
    return blocks.flatMap((block) => convertBlock(block, context));
}

/** Also decides, from the neighbours of each block, how it behaves at the end of a page. */
export function convertTopLevelBlocks(blocks: Block[], context: BlockContext): PdfBlock[] {
    return blocks.flatMap((block, index): PdfBlock | PdfBlock[] => {
        if (block.type === 'figure') return convertFigure(block, context, canFloat(blocks, index));
        if (block.type === 'paragraph' && isStickyParagraph(blocks, index)) {
            return { type: 'stickyParagraph', children: convertInlines(block.children, context) };
        }
        return convertBlock(block, context);
    });
}

function convertBlock(block: Block, context: BlockContext): PdfBlock | PdfBlock[] {
    const nestedContext = { ...context, lineWidthEm: context.lineWidthEm - CONTAINER_INDENT_EM };
    switch (block.type) {
        case 'paragraph':
            return splitLongParagraph(block.children).map((part) =>
                convertParagraph(part, context),
            );
        case 'heading': {
            const lineWidthEm = context.lineWidthEm / HEADING_SCALE;
            return {
                ...block,
                children: convertInlines(block.children, { ...context, lineWidthEm }),
            };
        }
        case 'quote':
            return { ...block, blocks: convertBlocks(block.blocks, nestedContext) };
        case 'list':
            return {
                ...block,
                items: block.items.map((item) => convertBlocks(item, nestedContext)),
            };
        case 'codeBlock': {
            const lines = block.text
                .split('\n')
                .map((line) => convertCodeLine(line, nestedContext));
            return { type: 'codeBlock', lines };
        }
        case 'figure':
            return convertFigure(block, context, false);
        case 'table':
            return convertTable(block, context);
        case 'mathBlock':
            return { type: 'mathBlock', nodes: convertMath(block.math) };
        case 'thematicBreak':
            return block;
    }
}

function convertParagraph(inlines: Inline[], context: BlockContext): PdfBlock {
    const children = convertInlines(inlines, context);
    const text = getInlineText(inlines);
    if (isBoldHeading({ type: 'paragraph', children: inlines })) {
        return { type: 'heading', level: 4, children };
    }
    if (!text.includes('\n')) return { type: 'paragraph', children };
    const isVerse =
        context.lineWidthEm >= MIN_STANZA_WIDTH_EM &&
        text.split('\n').every((line) => line.length <= MAX_VERSE_LINE_LENGTH);
    return { type: isVerse ? 'stanza' : 'lineGroup', children };
}

function convertCodeLine(line: string, { lineWidthEm }: BlockContext): CodeLine {
    const expandedLine = line.replaceAll('\t', TAB_SPACES).trimEnd();
    const text = expandedLine.trimStart();
    const maxIndent = Math.max(0, (MAX_CODE_INDENT * lineWidthEm) / LINE_WIDTH_EM);
    const indent = Math.min(expandedLine.length - text.length, maxIndent);
    if (indent + text.length <= lineWidthEm / CODE_CHARACTER_WIDTH_EM) return { indent, text };
    return { indent, text: addLineBreaks(text, lineWidthEm - indent * CODE_CHARACTER_WIDTH_EM) };
}

function convertFigure(
    figure: BlockOfType<'figure'>,
    context: BlockContext,
    isFloating: boolean,
): PdfBlock {
    const image = context.imagesBySrc.get(figure.image.src);
    if (!image) throw new Error(`No image is loaded for src=${figure.image.src}`);
    const caption = convertInlines(figure.caption, context);
    return {
        type: 'figure',
        image,
        caption,
        maxWidthEm: Math.max(context.lineWidthEm, 1),
        isFloating,
    };
}

function convertTable(table: BlockOfType<'table'>, context: BlockContext): PdfBlock[] {
    return layOutTable(table.rows, context.lineWidthEm).map((layout, index) => ({
        ...layout,
        type: 'table',
        isBreakable: context.lineWidthEm < LINE_WIDTH_EM || !isShortTable(table),
        caption: index === 0 ? convertInlines(table.caption, context) : [],
        cells: layout.cells.map((cell) => ({
            ...cell,
            blocks: convertBlocks(cell.blocks, {
                ...context,
                lineWidthEm: getCellWidthEm(cell, layout),
                isRepeated: context.isRepeated || cell.rowIndex < layout.headerRowCount,
            }),
        })),
    }));
}
