import { replaceArticleImages } from '../../articles/articleImages.js';
import { getArticleText, getBlockText } from '../../articles/articleText.js';
import type { ArticleTree, Block } from '../../articles/articleTree.js';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { renderArticleHtml } from '../../articles/renderArticleHtml.js';
import { getArticleLocale } from '../articleLocale.js';
import { isBoldHeading } from '../boldHeading.js';
import { findMaxImageBytes, readFileSizes } from '../imageBudget.js';
import type { IssueArticle } from '../issueContent.js';
import { formatByline } from '../issueLabels.js';
import { listImageSources, loadImages, type LoadedImage } from '../loadImages.js';
import { getOriginalAddress } from '../originalAddress.js';
import { readPlainParagraphs } from '../plainParagraphs.js';
import { createXhtmlFile, escapeXml, type EpubFile } from './xhtml.js';

export const CONTENTS_PAGE_NAME = 'contents.xhtml';

/** An article with the EPUB files that hold it. */
export interface Chapter {
    article: IssueArticle;
    languageTag: string;
    page: EpubFile;
    images: EpubFile[];
}

interface ChapterRequest {
    /** The prefix of the chapter's file names. */
    id: string;
    article: IssueArticle;
    sectionTitle: string;
    imagePathsBySrc: Record<string, string>;
    /** Images are downscaled to stay within both limits. */
    maxChapterBytes: number;
    maxImageBytes: number;
}

export async function createChapter(request: ChapterRequest): Promise<Chapter> {
    const { id, article, sectionTitle } = request;
    const { tree, images } = await embedImages(readArticleTree(article.html), request);
    const { tag: languageTag, direction } = getArticleLocale(
        article.language,
        getArticleText(tree),
    );
    const text = renderArticleHtml(tree, { epubFootnotes: true, getParagraphClass });
    const page = createXhtmlFile({
        name: `${id}.xhtml`,
        title: article.title,
        body: renderOpener(article, sectionTitle) + text + renderEnding(article),
        languageTag,
        direction,
    });
    const properties = text.includes('<math') ? 'mathml' : undefined;
    return { article, languageTag, page: { ...page, properties }, images };
}

function getParagraphClass(paragraph: Block): string | undefined {
    if (isBoldHeading(paragraph)) return 'bold-heading';
    return getBlockText(paragraph).includes('\n') ? 'line-group' : undefined;
}

function readArticleTree(html: string): ArticleTree {
    try {
        return parseArticleHtml(html);
    } catch {
        return readPlainParagraphs(html);
    }
}

async function loadChapterImages(
    tree: ArticleTree,
    request: ChapterRequest,
): Promise<LoadedImage[]> {
    const { article, imagePathsBySrc, maxChapterBytes, maxImageBytes } = request;
    const sources = listImageSources(tree);
    const imageSizes = await readFileSizes(sources.flatMap((src) => imagePathsBySrc[src] ?? []));
    const availableBytes = maxChapterBytes - Buffer.byteLength(article.html);
    const maxBytes = Math.min(maxImageBytes, findMaxImageBytes(imageSizes, availableBytes));
    return loadImages(sources, imagePathsBySrc, maxBytes);
}

async function embedImages(
    sourceTree: ArticleTree,
    request: ChapterRequest,
): Promise<{ tree: ArticleTree; images: EpubFile[] }> {
    const loadedImages = await loadChapterImages(sourceTree, request);
    const images = loadedImages.map((image, index) => ({
        ...image,
        name: `${request.id}-image-${index + 1}.${image.extension}`,
    }));
    // Without width and height, an e-reader keeps the proportions when it fits an image to a page.
    const tree = replaceArticleImages(sourceTree, ({ src, alt }) => {
        const image = images.find((candidate) => candidate.src === src);
        return image ? { src: image.name, alt } : null;
    });
    return { tree, images };
}

function renderOpener(article: IssueArticle, sectionTitle: string): string {
    return `<div class="opener">
<p class="label">${escapeXml(sectionTitle)}</p>
<h1>${escapeXml(article.title)}</h1>
<p class="detail"><span dir="ltr">${escapeXml(formatByline(article))}</span></p>
</div>`;
}

function renderEnding(article: IssueArticle): string {
    const address = getOriginalAddress(article);
    const addressLine = address
        ? `<p class="detail"><a href="${escapeXml(address.href)}">${escapeXml(address.text)}</a></p>`
        : '';
    return `<div class="ending" dir="ltr">${addressLine}
<p class="label"><a href="${CONTENTS_PAGE_NAME}">Contents</a></p>
</div>`;
}
