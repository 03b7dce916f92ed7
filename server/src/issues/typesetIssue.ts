import { mkdir } from 'node:fs/promises';
import type { ServerConfig } from '../config/serverConfig.js';
import { getImagePath } from '../images/imagePaths.js';
import { getOriginalFilePath } from '../items/itemFiles.js';
import type { ServerContext } from '../serverContext.js';
import { writeDataFile } from '../storage/dataFiles.js';
import type { IssueArticle, IssueContent } from '../typesetting/issueContent.js';
import { getIssueDirectory, getIssueFilePath } from './issueFiles.js';
import { listSnapshotSections } from './issueSnapshot.js';
import type { ArticleSnapshot, Issue, IssueFileNames } from './issueTables.js';

const COVER_FILE_NAME = 'cover.jpg';
/** Base64 with line breaks multiplies the size by 1.37; the rest covers headers and text. */
const MESSAGE_BYTES_PER_FILE_BYTE = 1.4;
/** Matches the output of `renderArticleHtml`. Parsing 200 articles here would block the API. */
const IMAGE_SRC_PATTERN = /(?<=<img src=")[^"]+/g;

function createIssueArticle(
    config: ServerConfig,
    userId: string,
    snapshot: ArticleSnapshot,
): IssueArticle {
    const { itemId, title, author, url, language, minutes, html, pdfPageCount } = snapshot;
    const path = getOriginalFilePath(config, { id: itemId, userId, fileFormat: 'pdf' });
    const originalPdf = pdfPageCount ? { path, pageCount: pdfPageCount } : null;
    return { title, author, url, language, minutes, html, originalPdf };
}

async function loadIssueContent(
    { config, database }: ServerContext,
    { id, userId, number, date }: Issue,
): Promise<IssueContent> {
    const sections = await listSnapshotSections(database, id);
    const imageSources = sections
        .flatMap((section) => section.articles)
        .flatMap((article) => article.html.match(IMAGE_SRC_PATTERN) ?? []);
    return {
        id,
        number,
        date,
        sections: sections.map(({ title, articles }) => ({
            title,
            articles: articles.map((article) => createIssueArticle(config, userId, article)),
        })),
        imagePathsBySrc: Object.fromEntries(
            imageSources.map((src) => [src, getImagePath(config, userId, src)]),
        ),
    };
}

/** Writes the issue's files from its snapshot and returns their names. */
export async function typesetIssue(context: ServerContext, issue: Issue): Promise<IssueFileNames> {
    const { config, logger, typesettingPool } = context;
    const outputDirectory = getIssueDirectory(config, issue);
    await mkdir(outputDirectory, { recursive: true });
    const content = await loadIssueContent(context, issue);
    const maxPartBytes = Math.floor(config.maxOutboundMessageBytes / MESSAGE_BYTES_PER_FILE_BYTE);

    const [pdf, epub] = await Promise.all([
        typesettingPool.runTask('typesetPdf', { content, outputDirectory }),
        typesettingPool.runTask('typesetEpub', { content, outputDirectory, maxPartBytes }),
    ]);
    await writeDataFile(getIssueFilePath(config, issue, COVER_FILE_NAME), epub.coverBytes);

    const { fallbackErrors } = pdf;
    if (fallbackErrors.length > 0) {
        logger.warn(
            { issueId: issue.id, fallbackErrors },
            'Articles were typeset in a fallback form',
        );
    }
    return {
        epub: epub.fileName,
        epubParts: epub.partFileNames,
        pdf: pdf.fileName,
        cover: COVER_FILE_NAME,
    };
}
