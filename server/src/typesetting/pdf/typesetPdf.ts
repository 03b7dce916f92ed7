import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pMap from 'p-map';
import { findMaxImageBytes, readFileSizes } from '../imageBudget.js';
import type { IssueArticle, IssueContent } from '../issueContent.js';
import { formatIssueTitle } from '../issueLabels.js';
import { normalizeLabels } from '../normalizeLabels.js';
import type { TypesetPdfResult, TypesetRequest } from '../typesettingTasks.js';
import { compileIssue } from './compileIssue.js';
import { prepareArticle, type ArticleRequest, type PreparedArticle } from './prepareArticle.js';
import { shortenLongArticles } from './shortenLongArticles.js';

/** Leaves room for fonts within the reMarkable's import limit of 100 MB. */
const MAX_CONTENT_BYTES = 97_000_000;
const PDF_BYTES_PER_HTML_CHARACTER = 3.5;
/** Uploaded PDFs cannot be downscaled. Those beyond this total are printed as reflowed text. */
const MAX_ORIGINAL_PDF_BYTES = 65_000_000;
/** One article is converted while the images of others are read and downscaled. */
const PREPARATION_CONCURRENCY = 8;

export async function typesetPdf(request: TypesetRequest): Promise<TypesetPdfResult> {
    const content = shortenLongArticles(normalizeLabels(request.content));
    const fallbackErrors: string[] = [];
    const requests = await createArticleRequests(content);
    // Typst does not say which article failed, so after a failure each is compiled alone first.
    const bytes = await buildPdf(content, requests, prepareArticle).catch(() =>
        buildPdf(content, requests, (article) =>
            prepareWithFallback(content, article, fallbackErrors),
        ),
    );
    const fileName = `${formatIssueTitle(content)}.pdf`;
    await writeFile(join(request.outputDirectory, fileName), bytes, { flush: true });
    return { fileName, fallbackErrors };
}

async function createArticleRequests(content: IssueContent): Promise<ArticleRequest[]> {
    const { imagePathsBySrc } = content;
    const articles = content.sections.flatMap((section) => section.articles);
    const originals = await selectOriginals(articles);
    const imageSizes = await readFileSizes(Object.values(imagePathsBySrc));
    const htmlLength = articles.reduce((sum, { html }) => sum + html.length, 0);
    const fixedBytes = originals.totalBytes + htmlLength * PDF_BYTES_PER_HTML_CHARACTER;
    const maxImageBytes = findMaxImageBytes(imageSizes, MAX_CONTENT_BYTES - fixedBytes);
    return articles.map((article, index) => ({
        id: `article-${index}`,
        article,
        form: originals.articles.includes(article) ? 'originalPages' : 'formattedText',
        imagePathsBySrc,
        maxImageBytes,
    }));
}

/** Returns the uploaded PDFs whose original pages fit within `MAX_ORIGINAL_PDF_BYTES`. */
async function selectOriginals(
    candidates: IssueArticle[],
): Promise<{ articles: IssueArticle[]; totalBytes: number }> {
    const articles: IssueArticle[] = [];
    let totalBytes = 0;
    for (const article of candidates) {
        if (!article.originalPdf) continue;
        const [size = 0] = await readFileSizes([article.originalPdf.path]);
        if (totalBytes + size > MAX_ORIGINAL_PDF_BYTES) continue;
        articles.push(article);
        totalBytes += size;
    }
    return { articles, totalBytes };
}

async function buildPdf(
    content: IssueContent,
    requests: ArticleRequest[],
    prepare: (request: ArticleRequest) => Promise<PreparedArticle>,
): Promise<Buffer> {
    const articles = await pMap(requests, prepare, { concurrency: PREPARATION_CONCURRENCY });
    return compileIssue(content, articles);
}

/** Returns the most faithful form of the article that compiles; appends failures to `errors`. */
async function prepareWithFallback(
    content: IssueContent,
    request: ArticleRequest,
    errors: string[],
): Promise<PreparedArticle> {
    const { id, article, form } = request;
    if (form === 'plainParagraphs') return prepareArticle(request);
    try {
        const preparedArticle = await prepareArticle(request);
        compileIssue({ ...content, sections: [{ title: id, articles: [article] }] }, [
            preparedArticle,
        ]);
        return preparedArticle;
    } catch (error) {
        errors.push(`Article id=${id} failed in form=${form}: ${String(error)}`);
        const nextForm = form === 'originalPages' ? 'formattedText' : 'plainParagraphs';
        return prepareWithFallback(content, { ...request, form: nextForm }, errors);
    }
}
