import { createArticle } from '../createArticle.js';
import { decodeText } from '../decodeText.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { parsePlainText } from './parsePlainText.js';

export async function extractText(bytes: Uint8Array): Promise<ExtractedArticle> {
    const tree = parsePlainText(decodeText(bytes));
    if (tree.blocks.length === 0) throw new ExtractionError('no_article');
    return createArticle(tree);
}
