import { createCover } from '../cover.js';
import { renderDividerArtSvg } from '../coverArt.js';
import type { IssueArticle, IssueContent } from '../issueContent.js';
import { formatIssueSummary, formatIssueTitle, formatTotals } from '../issueLabels.js';
import { compilePdf } from '../typstCompiler.js';
import { addLineBreaks } from './lineBreaks.js';
import type { PreparedArticle } from './prepareArticle.js';

const DIVIDER_LINE_WIDTH_EM = 11.5;

/** Returns the PDF of `content`, with those of its articles that are in `preparedArticles`. */
export function compileIssue(
    content: IssueContent,
    preparedArticles: Map<IssueArticle, PreparedArticle>,
): Buffer {
    const articles = [...preparedArticles.keys()];
    const sections = content.sections.map((section, sectionIndex) => ({
        id: `section-${sectionIndex}`,
        title: addLineBreaks(section.title, DIVIDER_LINE_WIDTH_EM),
        summary: formatTotals(section.articles),
        artSvg: renderDividerArtSvg(content.number, sectionIndex),
        articles: section.articles.flatMap((article) => preparedArticles.get(article)?.data ?? []),
    }));
    return compilePdf({
        templateName: 'issueDocument.typ',
        data: {
            title: formatIssueTitle(content),
            summary: formatIssueSummary(content, articles),
            cover: createCover({ ...content, itemCount: articles.length }),
            sections,
        },
        files: [...preparedArticles.values()].flatMap(({ files }) => files),
    });
}
