import { escapeUTF8 } from 'entities';
import type {
    ArticleTree,
    Block,
    Footnote,
    Inline,
    MathExpression,
    MathNode,
    TableCell,
} from './articleTree.js';
import { sanitizeText } from './safeValues.js';

const MATHML_NAMESPACE = 'http://www.w3.org/1998/Math/MathML';

interface RenderOptions {
    /**
     * Writes footnotes as `<aside epub:type="footnote">` with back links, which e-readers show as
     * popups. The enclosing document must declare the `epub` namespace.
     */
    epubFootnotes?: boolean;
    getParagraphClass?: (paragraph: Block) => string | undefined;
}

interface RenderContext extends RenderOptions {
    /** Footnotes whose first reference, the one with the id, has been written. */
    referencedNumbers: Set<number>;
}

type Attributes = Record<string, string | number | undefined>;

/**
 * Returns markup that is both HTML5 and XHTML: one top-level element per block, then a
 * `<section role="doc-endnotes">` if there are footnotes.
 */
export function renderArticleHtml(tree: ArticleTree, options: RenderOptions = {}): string {
    const context = { ...options, referencedNumbers: new Set<number>() };
    return renderBlocks(tree.blocks, context) + renderFootnotes(tree.footnotes, context);
}

function renderBlocks(blocks: Block[], context: RenderContext): string {
    return blocks.map((block) => renderBlock(block, context)).join('');
}

function renderBlock(block: Block, context: RenderContext): string {
    switch (block.type) {
        case 'paragraph':
            return renderElement('p', renderInlines(block.children, context), {
                class: context.getParagraphClass?.(block),
            });
        case 'heading':
            return renderElement(`h${block.level}`, renderInlines(block.children, context));
        case 'quote':
            return renderElement('blockquote', renderBlocks(block.blocks, context));
        case 'list': {
            const items = block.items.map((item) => renderElement('li', renderItem(item, context)));
            const start = block.ordered ? omitDefault(block.start) : undefined;
            return renderElement(block.ordered ? 'ol' : 'ul', items.join(''), { start });
        }
        case 'codeBlock':
            return renderElement('pre', renderElement('code', escapeText(block.text)));
        case 'figure': {
            const { src, alt, width, height } = block.image;
            const image = `<img${renderAttributes({ src, alt, width, height })}/>`;
            const caption = renderCaption('figcaption', block.caption, context);
            return renderElement('figure', image + caption);
        }
        case 'table': {
            const caption = renderCaption('caption', block.caption, context);
            const rows = block.rows.map((cells) => renderRow(cells, context));
            return renderElement('table', caption + renderElement('tbody', rows.join('')));
        }
        case 'mathBlock':
            return renderMath(block.math, 'block');
        case 'thematicBreak':
            return '<hr/>';
    }
}

/** Renders the content of a list item or table cell; a single paragraph needs no `<p>`. */
function renderItem(blocks: Block[], context: RenderContext): string {
    const [firstBlock] = blocks;
    return blocks.length === 1 && firstBlock?.type === 'paragraph'
        ? renderInlines(firstBlock.children, context)
        : renderBlocks(blocks, context);
}

function renderCaption(tag: string, caption: Inline[], context: RenderContext): string {
    return caption.length > 0 ? renderElement(tag, renderInlines(caption, context)) : '';
}

function renderRow(cells: TableCell[], context: RenderContext): string {
    const renderedCells = cells.map((cell) =>
        renderElement(cell.isHeader ? 'th' : 'td', renderItem(cell.blocks, context), {
            colspan: omitDefault(cell.columnSpan),
            rowspan: omitDefault(cell.rowSpan),
        }),
    );
    return renderElement('tr', renderedCells.join(''));
}

function renderInlines(inlines: Inline[], context: RenderContext): string {
    return inlines.map((inline) => renderInline(inline, context)).join('');
}

function renderInline(inline: Inline, context: RenderContext): string {
    switch (inline.type) {
        case 'text':
            return escapeText(inline.text);
        case 'styled':
            return renderElement(inline.style, renderInlines(inline.children, context));
        case 'link':
            return renderElement('a', renderInlines(inline.children, context), {
                href: inline.href,
            });
        case 'footnoteReference':
            return renderFootnoteReference(inline.number, context);
        case 'inlineMath':
            return renderMath(inline.math);
        case 'lineBreak':
            return '<br/>';
    }
}

function renderFootnoteReference(number: number, context: RenderContext): string {
    const id = context.referencedNumbers.has(number) ? undefined : `noteref-${number}`;
    context.referencedNumbers.add(number);
    return renderElement('a', String(number), {
        role: 'doc-noteref',
        href: `#note-${number}`,
        id,
        'epub:type': context.epubFootnotes ? 'noteref' : undefined,
    });
}

function renderFootnotes(footnotes: Footnote[], context: RenderContext): string {
    if (footnotes.length === 0) return '';
    const renderNote = context.epubFootnotes ? renderEpubNote : renderListNote;
    const notes = footnotes.map((footnote) => renderNote(footnote, context)).join('');
    const content = context.epubFootnotes ? notes : renderElement('ol', notes);
    return renderElement('section', content, { role: 'doc-endnotes' });
}

function renderListNote({ number, blocks }: Footnote, context: RenderContext): string {
    return renderElement('li', renderBlocks(blocks, context), { id: `note-${number}` });
}

/** Kindle shows a popup only if the note's first paragraph starts with a link back. */
function renderEpubNote({ number, blocks }: Footnote, context: RenderContext): string {
    const backLink = renderElement('a', `${number}.`, {
        role: 'doc-backlink',
        href: `#noteref-${number}`,
    });
    const [firstBlock, ...otherBlocks] = blocks;
    const content =
        firstBlock?.type === 'paragraph'
            ? renderElement('p', `${backLink} ${renderInlines(firstBlock.children, context)}`) +
              renderBlocks(otherBlocks, context)
            : renderElement('p', backLink) + renderBlocks(blocks, context);
    return renderElement('aside', content, { id: `note-${number}`, 'epub:type': 'footnote' });
}

function renderMath(math: MathExpression, display?: 'block'): string {
    const attributes = { xmlns: MATHML_NAMESPACE, display, alttext: math.altText };
    return renderElement('math', math.children.map(renderMathNode).join(''), attributes);
}

function renderMathNode(node: MathNode): string {
    if (typeof node === 'string') return escapeText(node);
    return renderElement(node.tag, node.children.map(renderMathNode).join(''), node.attributes);
}

function renderElement(tag: string, content: string, attributes: Attributes = {}): string {
    return `<${tag}${renderAttributes(attributes)}>${content}</${tag}>`;
}

function renderAttributes(attributes: Attributes): string {
    return Object.entries(attributes)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => ` ${name}="${escapeUTF8(sanitizeText(String(value)))}"`)
        .join('');
}

/** `start`, `colspan` and `rowspan` default to 1. */
function omitDefault(value: number): number | undefined {
    return value === 1 ? undefined : value;
}

/** Quotation marks need no escape outside attributes. */
function escapeText(text: string): string {
    return sanitizeText(text).replace(/[&<>]/g, (character) => escapeUTF8(character));
}
