import mammoth from 'mammoth';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { createArticle } from '../createArticle.js';
import { ExtractionError } from '../extractionError.js';
import type { ExtractedArticle } from '../extractionTasks.js';
import { detachFootnotes } from '../html/detachFootnotes.js';
import { getText, parseDocument, replaceElement, selectAll } from '../html/dom.js';
import { normalizeCode } from '../html/normalizeCode.js';
import { tidyTree } from '../tidyTree.js';

/** Word's headings move down one level, because level 1 is the title. */
const STYLE_MAP = [
    "p[style-name='Title'] => h1:fresh",
    "p[style-name='Heading 1'] => h2:fresh",
    "p[style-name='Heading 2'] => h3:fresh",
    "p[style-name='Heading 3'] => h4:fresh",
    "p[style-name='Quote'] => blockquote > p:fresh",
    "p[style-name='Intense Quote'] => blockquote > p:fresh",
    "p[style-name='Block Text'] => blockquote > p:fresh",
    "p[style-name='Source Code'] => pre:separator('\\n')",
    "p[style-name='HTML Preformatted'] => pre:separator('\\n')",
    "p[style-name='Caption'] => figcaption:fresh",
];

export async function extractDocx(bytes: Uint8Array): Promise<ExtractedArticle> {
    const { html, embeddedImages } = await convertToHtml(bytes);
    const { body } = parseDocument(html);
    const title = findTitle(body);
    normalizeCode(body);
    selectAll(body, 'figcaption').forEach(attachToPrecedingImage);
    const endnotesHtml = detachFootnotes(body);
    const tree = tidyTree(parseArticleHtml(body.innerHTML + endnotesHtml), title);
    if (tree.blocks.length === 0) throw new ExtractionError('no_article');
    return createArticle(tree, { title, embeddedImages });
}

async function convertToHtml(
    bytes: Uint8Array,
): Promise<{ html: string; embeddedImages: Map<string, Uint8Array> }> {
    const embeddedImages = new Map<string, Uint8Array>();
    const convertImage = mammoth.images.imgElement(async (image) => {
        const imageBytes = await image.readAsBuffer();
        const src = `cid:image-${embeddedImages.size + 1}`;
        embeddedImages.set(src, imageBytes);
        return { src };
    });
    try {
        const options = { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false, convertImage };
        const result = await mammoth.convertToHtml({ buffer: Buffer.from(bytes) }, options);
        return { html: result.value, embeddedImages };
    } catch (error) {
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
