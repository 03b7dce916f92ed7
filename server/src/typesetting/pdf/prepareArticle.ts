import { readFile } from 'node:fs/promises';
import { replaceArticleImages } from '../../articles/articleImages.js';
import { getArticleText } from '../../articles/articleText.js';
import type { ArticleTree } from '../../articles/articleTree.js';
import { parseArticleHtml } from '../../articles/parseArticleHtml.js';
import { getArticleLocale, type ArticleLocale } from '../articleLocale.js';
import { lacksFont } from '../fonts.js';
import type { IssueArticle } from '../issueContent.js';
import { formatByline } from '../issueLabels.js';
import { listImageSources, loadImages } from '../loadImages.js';
import { truncateText } from '../normalizeLabels.js';
import { getOriginalAddress, type OriginalAddress } from '../originalAddress.js';
import { readPlainParagraphs } from '../plainParagraphs.js';
import type { TypstFile } from '../typstCompiler.js';
import { convertBlocks, convertTopLevelBlocks } from './convertBlocks.js';
import type { Note } from './convertInlines.js';
import { fitTitle, type FittedTitle } from './fitTitle.js';
import { addLineBreaks, LINE_WIDTH_EM } from './lineBreaks.js';
import type { PdfBlock, PdfImage } from './pdfTree.js';

const ENDNOTE_LINE_WIDTH_EM = 28;
const MAX_RUNNING_TITLE_LENGTH = 70;
const MISSING_FONT_NOTICE =
    'This article’s alphabet can’t be printed in a PDF. You can read it in the Inkfold app.';

export interface ArticleRequest {
    /** Unique in the issue. */
    id: string;
    article: IssueArticle;
    /** How the article is printed, from the most faithful form to the one that cannot fail. */
    form: 'originalPages' | 'formattedText' | 'plainParagraphs';
    imagePathsBySrc: Record<string, string>;
    maxImageBytes: number;
}

/** The data of assets/pdf/article.typ. */
interface PdfArticle extends ArticleLocale, FittedTitle {
    id: string;
    runningTitle: string;
    byline: string;
    address: OriginalAddress | null;
    blocks: PdfBlock[];
    endnotes: { id: string; number: number; blocks: PdfBlock[] }[];
    originalPdf: IssueArticle['originalPdf'];
}

export interface PreparedArticle {
    data: PdfArticle;
    files: TypstFile[];
}

export async function prepareArticle(request: ArticleRequest): Promise<PreparedArticle> {
    const { id, article, form, imagePathsBySrc, maxImageBytes } = request;
    if (form === 'originalPages' && article.originalPdf) {
        const file = { path: `${id}.pdf`, bytes: await readFile(article.originalPdf.path) };
        const originalPdf = { ...article.originalPdf, path: file.path };
        const data = convertArticle(request, { blocks: [], footnotes: [] }, new Map());
        return { data: { ...data, originalPdf }, files: [file] };
    }
    const readTree = form === 'plainParagraphs' ? readPlainParagraphs : parseArticleHtml;
    const tree = addMissingFontNotice(readTree(article.html));
    const images = await loadImages(listImageSources(tree), imagePathsBySrc, maxImageBytes);
    const files = images.map((image, index) => ({
        ...image,
        path: `${id}-image-${index}.${image.extension}`,
    }));
    const imagesBySrc = new Map(
        files.map(({ src, path, width, height }) => [src, { path, width, height }]),
    );
    return { data: convertArticle(request, tree, imagesBySrc), files };
}

/** The text stays below the notice, because parts of it may be in another script. */
function addMissingFontNotice(tree: ArticleTree): ArticleTree {
    if (!lacksFont(getArticleText(tree))) return tree;
    const { blocks } = readPlainParagraphs(MISSING_FONT_NOTICE);
    return { ...tree, blocks: [{ type: 'quote', blocks }, ...tree.blocks] };
}

function convertArticle(
    { id, article }: ArticleRequest,
    tree: ArticleTree,
    imagesBySrc: Map<string, PdfImage>,
): PdfArticle {
    const address = getOriginalAddress(article);
    return {
        ...getArticleLocale(article.language, getArticleText(tree)),
        ...convertTree(id, tree, imagesBySrc),
        id,
        ...fitTitle(article.title),
        runningTitle: addLineBreaks(
            truncateText(article.title, MAX_RUNNING_TITLE_LENGTH),
            LINE_WIDTH_EM,
        ),
        byline: addLineBreaks(formatByline(article), LINE_WIDTH_EM),
        address: address && { ...address, text: addLineBreaks(address.text, LINE_WIDTH_EM) },
        originalPdf: null,
    };
}

function convertTree(
    articleId: string,
    sourceTree: ArticleTree,
    imagesBySrc: Map<string, PdfImage>,
): Pick<PdfArticle, 'blocks' | 'endnotes'> {
    const tree = replaceArticleImages(sourceTree, (image) =>
        imagesBySrc.has(image.src) ? image : null,
    );
    const notes = tree.footnotes.map((note): Note => ({
        ...note,
        id: `${articleId}-note-${note.number}`,
    }));
    const blocks = convertTopLevelBlocks(tree.blocks, {
        notes,
        imagesBySrc,
        lineWidthEm: LINE_WIDTH_EM,
    });
    const endnoteContext = { notes, imagesBySrc, lineWidthEm: ENDNOTE_LINE_WIDTH_EM };
    const endnotes = notes
        .filter(({ placement }) => placement === 'articleEnd')
        .map(({ id, number, blocks }) => ({
            id,
            number,
            blocks: convertBlocks(blocks, endnoteContext),
        }));
    return { blocks, endnotes };
}
