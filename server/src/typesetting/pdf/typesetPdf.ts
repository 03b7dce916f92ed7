import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { IssueArticle, IssueContent } from '../issueContent.js';
import { formatIssueTitle } from '../issueLabels.js';
import { sumBytes } from '../loadImages.js';
import { normalizeContent } from '../normalizeContent.js';
import type { TypesetPdfResult, TypesetRequest } from '../typesettingTasks.js';
import { compileIssue } from './compileIssue.js';
import {
    prepareArticle,
    type ArticleForm,
    type ArticleRequest,
    type PreparedArticle,
} from './prepareArticle.js';

/** Leaves room for text and fonts within the reMarkable's import limit of 100 MB. */
const MAX_EMBEDDED_BYTES = 85_000_000;
/** Kept for each later article, so that a gallery early in the issue cannot use the whole limit. */
const RESERVED_BYTES_PER_ARTICLE = 400_000;

export async function typesetPdf(request: TypesetRequest): Promise<TypesetPdfResult> {
    const content = normalizeContent(request.content);
    const fallbackErrors: string[] = [];
    // Typst does not say which article failed, so after a failure each is compiled alone first.
    const bytes = await buildPdf(content, (article) =>
        prepareArticle(article, 'originalPages'),
    ).catch(() =>
        buildPdf(content, (article) => prepareWithFallback(content, article, fallbackErrors)),
    );
    const fileName = `${formatIssueTitle(content)}.pdf`;
    await writeFile(join(request.outputDirectory, fileName), bytes);
    return { fileName, fallbackErrors };
}

async function buildPdf(
    content: IssueContent,
    prepare: (request: ArticleRequest) => Promise<PreparedArticle>,
): Promise<Buffer> {
    const articles = content.sections.flatMap((section) => section.articles);
    const preparedArticles = new Map<IssueArticle, PreparedArticle>();
    let remainingBytes = MAX_EMBEDDED_BYTES;
    for (const [index, article] of articles.entries()) {
        const reservedBytes = (articles.length - index - 1) * RESERVED_BYTES_PER_ARTICLE;
        const preparedArticle = await prepare({
            id: `article-${index}`,
            article,
            imagePathsBySrc: content.imagePathsBySrc,
            maxImageBytes: Math.max(remainingBytes - reservedBytes, RESERVED_BYTES_PER_ARTICLE),
        });
        preparedArticles.set(article, preparedArticle);
        remainingBytes -= sumBytes(preparedArticle.files);
    }
    return compileIssue(content, preparedArticles);
}

/** Returns the most faithful form of the article that compiles, and appends failures to `errors`. */
async function prepareWithFallback(
    content: IssueContent,
    request: ArticleRequest,
    errors: string[],
): Promise<PreparedArticle> {
    const { id, article } = request;
    const forms: ArticleForm[] = article.originalPdf
        ? ['originalPages', 'formattedText']
        : ['formattedText'];
    for (const form of forms) {
        try {
            const preparedArticle = await prepareArticle(request, form);
            const sections = content.sections.filter(({ articles }) => articles.includes(article));
            compileIssue({ ...content, sections }, new Map([[article, preparedArticle]]));
            return preparedArticle;
        } catch (error) {
            errors.push(`${id} failed in form=${form}: ${String(error)}`);
        }
    }
    return prepareArticle(request, 'plainParagraphs');
}
