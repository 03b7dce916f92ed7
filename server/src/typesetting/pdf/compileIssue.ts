import { createCover } from '../cover.js';
import { renderDividerArtSvg } from '../coverArt.js';
import type { IssueContent } from '../issueContent.js';
import { formatIssueSummary, formatIssueTitle, formatTotals } from '../issueLabels.js';
import { compilePdf } from '../typstCompiler.js';
import { fitTitle } from './fitTitle.js';
import type { PreparedArticle } from './prepareArticle.js';

/** `preparedArticles` has one entry for each article of `content`, in reading order. */
export function compileIssue(content: IssueContent, preparedArticles: PreparedArticle[]): Buffer {
    const articles = content.sections.flatMap((section) => section.articles);
    const remainingArticles = preparedArticles.map(({ data }) => data);
    const sections = content.sections.map((section, sectionIndex) => ({
        ...fitTitle(section.title),
        id: `section-${sectionIndex}`,
        summary: formatTotals(section.articles),
        artSvg: renderDividerArtSvg(content.number, sectionIndex),
        articles: remainingArticles.splice(0, section.articles.length),
    }));
    return compilePdf({
        templateName: 'issueDocument.typ',
        data: {
            title: formatIssueTitle(content),
            summary: formatIssueSummary(content, articles),
            cover: createCover({ ...content, itemCount: articles.length }),
            sections,
        },
        files: preparedArticles.flatMap(({ files }) => files),
    });
}
