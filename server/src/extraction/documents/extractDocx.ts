import mammoth from 'mammoth';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { createArticle, type ArticleMetadata } from '../createArticle.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { detachFootnotes } from '../html/detachFootnotes.js';
import { getText, parseDocument, replaceElement, selectAll } from '../html/dom.js';
import { normalizeCode } from '../html/normalizeCode.js';
import { tidyTree } from '../tidyTree.js';
import { prepareArchive } from './docxArchive.js';

/** The styles of Word, LibreOffice and Pandoc. Level 1 is the title, so headings move down. */
const STYLE_NAMES_BY_HTML_PATH = {
    'h1:fresh': ['Title'],
    'h2:fresh': ['Heading 1'],
    'h3:fresh': ['Heading 2'],
    'h4:fresh': ['Heading 3'],
    'p:fresh > em': ['Subtitle'],
    'blockquote > p:fresh': [
        'Quote',
        'Intense Quote',
        'Block Text',
        'Quotations',
        'Block Quotation',
    ],
    "pre:separator('\\n')": ['Source Code', 'HTML Preformatted', 'Preformatted Text'],
    'figcaption:fresh': ['Caption', 'Image Caption'],
};
const STYLE_MAP = Object.entries(STYLE_NAMES_BY_HTML_PATH).flatMap(([htmlPath, styleNames]) =>
    styleNames.map((styleName) => `p[style-name='${styleName}'] => ${htmlPath}`),
);

export async function extractDocx(bytes: Uint8Array): Promise<ExtractedArticle> {
    const { html, metadata } = await convertToHtml(bytes);
    const { body } = parseDocument(html);
    const title = findTitle(body);
    normalizeCode(body);
    selectAll(body, 'figcaption').forEach(attachToPrecedingImage);
    const endnotesHtml = detachFootnotes(body);
    const tree = tidyTree(parseArticleHtml(body.innerHTML + endnotesHtml), title);
    if (tree.blocks.length === 0) throw new ExtractionError('no_article');
    return createArticle(tree, { ...metadata, title });
}

async function convertToHtml(
    bytes: Uint8Array,
): Promise<{ html: string; metadata: ArticleMetadata }> {
    const embeddedImages = new Map<string, Uint8Array>();
    const convertImage = mammoth.images.imgElement(async (image) => {
        const imageBytes = await image.readAsBuffer();
        const src = `cid:image-${embeddedImages.size + 1}`;
        embeddedImages.set(src, imageBytes);
        return { src };
    });
    try {
        const { buffer, metadata } = prepareArchive(bytes);
        const options = { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false, convertImage };
        const result = await mammoth.convertToHtml({ buffer }, options);
        return { html: result.value, metadata: { ...metadata, embeddedImages } };
    } catch (error) {
        if (error instanceof ExtractionError) throw error;
        throw new ExtractionError('damaged', { cause: error });
    }
}

/** Returns the Title paragraph, or a Heading 1 that opens the document and is its only one. */
function findTitle(body: Element): string | null {
    const [heading, ...otherHeadings] = selectAll(body, 'h2');
    const isTitleHeading = heading === body.firstElementChild && otherHeadings.length === 0;
    return getText(body.querySelector('h1') ?? (isTitleHeading ? heading : null)) || null;
}

function attachToPrecedingImage(caption: Element): void {
    const previous = caption.previousElementSibling;
    if (previous?.matches('img, p:has(img)')) {
        replaceElement(previous, 'figure', [previous.cloneNode(true), caption]);
    }
}
