import { MIN_ARTICLE_WORD_COUNT } from '../../articles/readingTime.js';
import { createArticle } from '../createArticle.js';
import { omitPlaceholder } from '../documents/omitPlaceholder.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { tidyTree } from '../tidyTree.js';
import { readPdf } from './readPdf.js';
import { reflowLines } from './reflowLines.js';
import { removeRunningHeads } from './removeRunningHeads.js';

export async function extractPdf(bytes: Uint8Array): Promise<ExtractedArticle> {
    const { info, pages } = await readPdf(bytes);
    // A scanner app stamps its name on every page, so running heads do not count as text.
    const textPages = removeRunningHeads(pages);
    if (textPages.every((lines) => lines.length === 0)) throw new ExtractionError('scanned');

    const { title: printedTitle, blocks } = reflowLines(textPages);
    const title = printedTitle ?? omitPlaceholder(info.Title);
    const article = createArticle(tidyTree({ blocks, footnotes: [] }, title), {
        title,
        author: omitPlaceholder(info.Author),
        language: info.Language,
        pdfPageCount: pages.length,
    });
    if (article.wordCount < MIN_ARTICLE_WORD_COUNT) throw new ExtractionError('no_article');
    return article;
}
