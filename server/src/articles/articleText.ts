import type { ArticleTree, Block, Inline } from './articleTree.js';

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
/** Iterating `Intl.Segmenter` takes quadratic time in Node 20, so it receives short tokens. */
const TOKEN_PATTERN = /[^\s。，、]{1,256}/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
/** One Latin or Cyrillic word with surrounding punctuation, which needs no segmentation. */
const SINGLE_WORD_PATTERN = /^["'“‘([]*[a-zA-Zà-öø-ÿа-яА-Я\d]+["'”’)\].,;:!?]*$/;

/** Returns the text of `tree`, footnotes last, with a blank line between blocks. */
export function getArticleText(tree: ArticleTree): string {
    return getBlocksText([...tree.blocks, ...tree.footnotes.flatMap(({ blocks }) => blocks)]);
}

export function getBlockText(block: Block): string {
    switch (block.type) {
        case 'paragraph':
        case 'heading':
            return getInlineText(block.children);
        case 'quote':
            return getBlocksText(block.blocks);
        case 'list':
            return getBlocksText(block.items.flat());
        case 'codeBlock':
            return block.text;
        case 'figure':
            return getInlineText(block.caption);
        case 'table':
            return getBlocksText([
                { type: 'paragraph', children: block.caption },
                ...block.rows.flat().flatMap((cell) => cell.blocks),
            ]);
        case 'mathBlock':
            return block.math.altText;
        case 'thematicBreak':
            return '';
    }
}

export function getInlineText(inlines: Inline[]): string {
    return inlines.map(getInlineNodeText).join('');
}

/** Whether `block` is a paragraph that is bold throughout, as many authors write a heading. */
export function isBoldParagraph(block: Block): boolean {
    return (
        block.type === 'paragraph' &&
        block.children.every((inline) => inline.type === 'styled' && inline.style === 'strong')
    );
}

/** Counts words in any script, including those written without spaces. */
export function countWords(text: string): number {
    let wordCount = 0;
    for (const [token] of text.matchAll(TOKEN_PATTERN)) {
        if (!WORD_CHARACTER_PATTERN.test(token)) continue;
        wordCount += SINGLE_WORD_PATTERN.test(token)
            ? 1
            : [...wordSegmenter.segment(token)].filter((segment) => segment.isWordLike).length;
    }
    return wordCount;
}

function getBlocksText(blocks: Block[]): string {
    return blocks
        .map(getBlockText)
        .filter((text) => text !== '')
        .join('\n\n');
}

function getInlineNodeText(inline: Inline): string {
    switch (inline.type) {
        case 'text':
            return inline.text;
        case 'styled':
        case 'link':
            return getInlineText(inline.children);
        case 'inlineMath':
            return inline.math.altText;
        case 'lineBreak':
            return '\n';
        case 'footnoteReference':
            return '';
    }
}
