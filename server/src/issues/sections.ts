const FILES_SECTION_TITLE = 'Files';

export interface Section<Article> {
    title: string;
    minutes: number;
    articles: Article[];
}

export function sumMinutes(articles: { minutes: number }[]): number {
    return articles.reduce((sum, { minutes }) => sum + minutes, 0);
}

/**
 * Groups by source title in order of first appearance, so a link saved from a site shares the
 * section of that site's feed. Only uploads have no source title.
 */
export function groupIntoSections<Article extends { sourceTitle: string | null; minutes: number }>(
    articles: Article[],
): Section<Article>[] {
    const getTitle = (article: Article): string => article.sourceTitle ?? FILES_SECTION_TITLE;
    return [...new Set(articles.map(getTitle))].map((title) => {
        const sectionArticles = articles.filter((article) => getTitle(article) === title);
        return { title, minutes: sumMinutes(sectionArticles), articles: sectionArticles };
    });
}
