import type { Block, HeadingLevel, TableCell } from './articleTree.js';
import {
    getAttribute,
    getIntegerAttribute,
    getTextContent,
    isElement,
    listChildren,
    type HtmlElement,
    type HtmlNode,
} from './htmlNodes.js';
import { BLOCK_TAGS, HEADING_LEVELS_BY_TAG } from './htmlTags.js';
import { buildParagraphs, type InlineRun } from './inlineRuns.js';
import {
    applyElementMark,
    isDropped,
    readInlines,
    readLeaf,
    type InlineContext,
} from './readInlines.js';
import { readMath } from './readMath.js';
import { collapseWhitespace, sanitizeImageUrl, sanitizeText } from './safeValues.js';

/** Quotes, lists and tables below this depth are unwrapped: a page has no width left for them. */
const MAX_CONTAINER_DEPTH = 6;
const MAX_COLUMN_SPAN = 30;

interface BlockContext extends InlineContext {
    containerDepth: number;
}

/** Converts any HTML nodes to blocks. An element that the format lacks is unwrapped. */
export function readBlocks(nodes: HtmlNode[], rootContext: BlockContext): Block[] {
    const blockGroups: Block[][] = [];
    let pendingRuns: InlineRun[] = [];

    function visitNode(node: HtmlNode, context: BlockContext): void {
        const run = isDisplayMath(node) ? null : readLeaf(node, context);
        if (run) pendingRuns.push(run);
        if (run || !isElement(node) || isDropped(node)) return;
        const childContext = { ...context, marks: applyElementMark(context.marks, node) };
        if (BLOCK_TAGS.has(node.tagName) || node.tagName === 'img' || isDisplayMath(node)) {
            blockGroups.push(buildParagraphs(pendingRuns), readBlockElement(node, childContext));
            pendingRuns = [];
        } else {
            for (const child of node.childNodes) visitNode(child, childContext);
        }
    }

    for (const node of nodes) visitNode(node, rootContext);
    return [...blockGroups.flat(), ...buildParagraphs(pendingRuns)];
}

function isDisplayMath(node: HtmlNode): boolean {
    return isElement(node) && node.tagName === 'math' && getAttribute(node, 'display') === 'block';
}

function readBlockElement(element: HtmlElement, context: BlockContext): Block[] {
    const headingLevel = HEADING_LEVELS_BY_TAG.get(element.tagName);
    if (headingLevel) return readHeading(element, headingLevel, context);
    switch (element.tagName) {
        case 'hr':
            return [{ type: 'thematicBreak' }];
        case 'img':
            return readImage(element);
        case 'figure':
            return readFigure(element, context);
        case 'pre':
            return readCodeBlock(element);
        case 'math': {
            const math = readMath(element);
            return math ? [{ type: 'mathBlock', math }] : [];
        }
        default:
            return readContainer(element, context) ?? readBlocks(element.childNodes, context);
    }
}

/** Returns null unless `element` is a quote, list or table within `MAX_CONTAINER_DEPTH`. */
function readContainer(element: HtmlElement, parentContext: BlockContext): Block[] | null {
    if (parentContext.containerDepth >= MAX_CONTAINER_DEPTH) return null;
    const context = { ...parentContext, containerDepth: parentContext.containerDepth + 1 };
    switch (element.tagName) {
        case 'blockquote': {
            const blocks = readBlocks(element.childNodes, context);
            return blocks.length > 0 ? [{ type: 'quote', blocks }] : [];
        }
        case 'ol':
        case 'ul':
            return readList(element, context);
        case 'table':
            return readTable(element, context);
        default:
            return null;
    }
}

function readHeading(element: HtmlElement, level: HeadingLevel, context: BlockContext): Block[] {
    const figures = readDescendantImages(element);
    const children = readInlines(element.childNodes, context);
    return children.length > 0 ? [...figures, { type: 'heading', level, children }] : figures;
}

function readDescendantImages(node: HtmlNode): Block[] {
    if (!isElement(node) || isDropped(node)) return [];
    return node.tagName === 'img' ? readImage(node) : node.childNodes.flatMap(readDescendantImages);
}

function readImage(element: HtmlElement): Block[] {
    const src = sanitizeImageUrl(getAttribute(element, 'src'));
    if (!src) return [];
    const alt = collapseWhitespace(sanitizeText(getAttribute(element, 'alt')));
    const width = getIntegerAttribute(element, 'width');
    const height = getIntegerAttribute(element, 'height');
    const image = width && height ? { src, alt, width, height } : { src, alt };
    return [{ type: 'figure', image, caption: [] }];
}

/** The caption goes to the last image of the figure, or follows as a paragraph. */
function readFigure(element: HtmlElement, context: BlockContext): Block[] {
    const content = element.childNodes.filter((child) => child.nodeName !== 'figcaption');
    const blocks = readBlocks(content, context);
    const caption = readInlines(listChildren(element, 'figcaption'), context);
    if (caption.length === 0) return blocks;
    const figure = blocks.findLast((block) => block.type === 'figure');
    if (figure?.caption.length !== 0) return [...blocks, { type: 'paragraph', children: caption }];
    return blocks.map((block) => (block === figure ? { ...figure, caption } : block));
}

function readCodeBlock(element: HtmlElement): Block[] {
    const text = sanitizeText(getTextContent(element))
        .trimEnd()
        .replace(/^\s*\n/, '');
    return text === '' ? [] : [{ type: 'codeBlock', text }];
}

function readList(element: HtmlElement, context: BlockContext): Block[] {
    const items: Block[][] = [];
    for (const child of element.childNodes) {
        const blocks = readBlocks([child], context);
        if (blocks.length === 0) continue;
        // Editors often write a nested list as a sibling of the item that it belongs to.
        if (child.nodeName === 'li' || items.length === 0) items.push([]);
        for (const block of blocks) items.at(-1)?.push(block);
    }
    const ordered = element.tagName === 'ol';
    const start = ordered ? (getIntegerAttribute(element, 'start') ?? 1) : 1;
    return items.length > 0 ? [{ type: 'list', ordered, start, items }] : [];
}

function readTable(element: HtmlElement, context: BlockContext): Block[] {
    const caption = readInlines(listChildren(element, 'caption'), context);
    const cellElementRows = ['thead', 'tbody', 'tfoot']
        .flatMap((tagName) => listChildren(element, tagName))
        .flatMap((section) => listChildren(section, 'tr'))
        .map((row) => listChildren(row, 'td', 'th'))
        .filter((cells) => cells.length > 0);
    const rows = cellElementRows.map((cells, rowIndex) =>
        cells.map((cell) => readCell(cell, cellElementRows.length - rowIndex, context)),
    );
    if (rows.flat().some((cell) => cell.blocks.length > 0)) {
        return [{ type: 'table', caption, rows }];
    }
    return caption.length > 0 ? [{ type: 'paragraph', children: caption }] : [];
}

function readCell(element: HtmlElement, maxRowSpan: number, context: BlockContext): TableCell {
    return {
        isHeader: element.tagName === 'th',
        columnSpan: Math.min(getIntegerAttribute(element, 'colspan') || 1, MAX_COLUMN_SPAN),
        rowSpan: Math.min(getIntegerAttribute(element, 'rowspan') || 1, maxRowSpan),
        blocks: readBlocks(element.childNodes, context),
    };
}
