import { renderCoverImage } from '../cover.js';
import type { IssueContent } from '../issueContent.js';
import { formatIssueSummary, formatIssueTitle } from '../issueLabels.js';
import type { Chapter } from './chapter.js';
import {
    createContentsPage,
    createCoverPage,
    createDividerPage,
    type EpubSection,
} from './issuePages.js';
import type { NavigationEntry } from './navigation.js';
import { packageEpub } from './packageEpub.js';
import type { EpubFile } from './xhtml.js';

/** Returns a complete EPUB of `sections`: the whole issue, or one `part` of it. */
export async function assembleIssue(
    content: IssueContent,
    sections: EpubSection[],
    part?: { number: number; count: number },
): Promise<{ fileName: string; bytes: Uint8Array; coverImage: EpubFile }> {
    const chapters = sections.flatMap((section) => section.chapters);
    const articles = chapters.map(({ article }) => article);
    const title =
        formatIssueTitle(content) + (part ? ` - Part ${part.number} of ${part.count}` : '');
    const cover = { ...content, itemCount: articles.length, partNumber: part?.number };
    const coverImage: EpubFile = {
        name: 'cover.jpg',
        bytes: await renderCoverImage(cover),
        properties: 'cover-image',
    };
    const contentsPage = createContentsPage(formatIssueSummary(content, articles), sections);
    const bytes = packageEpub({
        identifier: `urn:inkfold:issue:${content.id}${part ? `:part:${part.number}` : ''}`,
        title,
        languageTag: findMainLanguageTag(chapters),
        entries: [
            { title: 'Cover', page: createCoverPage(title, coverImage), children: [] },
            { title: 'Contents', page: contentsPage, children: [] },
            ...sections.map(createSectionEntry),
        ],
        images: [
            coverImage,
            ...sections.map(({ art }) => art),
            ...chapters.flatMap(({ images }) => images),
        ],
    });
    // Kindle takes the title from the file name.
    return { fileName: `${title}.epub`, bytes, coverImage };
}

function createSectionEntry(section: EpubSection): NavigationEntry {
    const children = section.chapters.map(({ article, page }) => ({
        title: article.title,
        page,
        children: [],
    }));
    return { title: section.title, page: createDividerPage(section), children };
}

/** E-readers choose one dictionary per book, so the language with the most minutes is declared. */
function findMainLanguageTag(chapters: Chapter[]): string {
    const minutesByTag = new Map<string, number>();
    for (const { languageTag, article } of chapters) {
        minutesByTag.set(languageTag, (minutesByTag.get(languageTag) ?? 0) + article.minutes);
    }
    const [languageTag] = [...minutesByTag].reduce((main, other) =>
        other[1] > main[1] ? other : main,
    );
    return languageTag;
}
