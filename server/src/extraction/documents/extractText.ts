import { getBlockText } from '../../articles/articleText.js';
import type { Block } from '../../articles/articleTree.js';
import { createArticle } from '../createArticle.js';
import { decodeText } from '../decodeText.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { tidyTree } from '../tidyTree.js';
import { parsePlainText } from './parsePlainText.js';

/** One short line that starts and ends with a letter, unlike a greeting, a date or "Chapter 1". */
const TITLE_PATTERN = /^\p{L}.{1,80}\p{L}$/u;

export function extractText(bytes: Uint8Array): ExtractedArticle {
    const tree = parsePlainText(decodeText(bytes));
    if (tree.blocks.length === 0) throw new ExtractionError('no_article');
    const title = findTitle(tree.blocks);
    return createArticle(tidyTree(tree, title), { title });
}

function findTitle([firstBlock, secondBlock]: Block[]): string | null {
    const text = firstBlock && 'children' in firstBlock ? getBlockText(firstBlock) : '';
    return secondBlock && TITLE_PATTERN.test(text) ? text : null;
}
