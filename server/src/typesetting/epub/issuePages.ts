import { formatByline, formatTotals } from '../issueLabels.js';
import { CONTENTS_PAGE_NAME, type Chapter } from './chapter.js';
import { createXhtmlFile, escapeXml, type EpubFile } from './xhtml.js';

export interface EpubSection {
    title: string;
    dividerName: string;
    art: EpubFile;
    chapters: Chapter[];
}

export function createCoverPage(title: string, coverImage: EpubFile): EpubFile {
    const image = `<img src="${coverImage.name}" alt="${escapeXml(title)}"/>`;
    const body = `<div class="cover" epub:type="cover">${image}</div>`;
    return createXhtmlFile({ name: 'cover.xhtml', title, body });
}

export function createContentsPage(summary: string, sections: EpubSection[]): EpubFile {
    const groups = sections.map(
        ({ title, dividerName, chapters }) =>
            `<h2 class="label contents-section"><a href="${dividerName}">${escapeXml(title)}</a></h2>
${renderEntries(chapters)}`,
    );
    const body = `<h1 class="page-title">Contents</h1>
<p class="detail">${escapeXml(summary)}</p>
${groups.join('\n')}`;
    return createXhtmlFile({ name: CONTENTS_PAGE_NAME, title: 'Contents', body });
}

export function createDividerPage({ title, dividerName, art, chapters }: EpubSection): EpubFile {
    const body = `<div class="divider">
<img class="divider-art" src="${art.name}" alt=""/>
<h1 class="page-title">${escapeXml(title)}</h1>
<p class="label">${formatTotals(chapters.map(({ article }) => article))}</p>
</div>
${renderEntries(chapters)}`;
    return createXhtmlFile({ name: dividerName, title, body });
}

function renderEntries(chapters: Chapter[]): string {
    const entries = chapters.map(
        ({ article, page }) => `<div class="entry">
<p class="entry-title"><a href="${page.name}">${escapeXml(article.title)}</a></p>
<p class="detail">${escapeXml(formatByline(article))}</p>
</div>`,
    );
    return entries.join('\n');
}
