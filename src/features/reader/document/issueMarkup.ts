import {
    renderArticle,
    renderEnding,
    type ArticleView,
    type EndingView,
} from '@/features/reader/document/articleMarkup';
import { renderCoverArt } from '@/features/reader/document/coverArtMarkup';
import { markup, type Markup } from '@/features/reader/document/markup';

interface CoverView {
    title: string;
    masthead: string;
    issueNumber: number;
    numberLabel: string;
    summary: string;
}

interface SectionView {
    title: string;
    summary: string;
    articles: (ArticleView & { duration: string })[];
}

export interface IssueView {
    cover: CoverView;
    contentsTitle: string;
    sections: SectionView[];
    ending: EndingView;
}

export function renderIssue({ cover, contentsTitle, sections, ending }: IssueView): Markup {
    return markup`${renderCover(cover)}
        <nav class="contents" data-outline-level="1" data-outline-title="${contentsTitle}">
            <h1>${contentsTitle}</h1>
            ${sections.map(renderContentsSection)}
        </nav>
        ${sections.map(renderSection)}
        ${renderEnding(ending)}`;
}

function renderCover({ title, masthead, issueNumber, numberLabel, summary }: CoverView): Markup {
    return markup`<section class="cover" data-outline-level="1" data-outline-title="${title}">
        <div class="cover-paper">
            <h1>${masthead}</h1>
            ${renderCoverArt(issueNumber)}
            <p><span>${numberLabel}</span><span>${summary}</span></p>
        </div>
    </section>`;
}

function renderContentsSection({ title, articles }: SectionView): Markup {
    const entries = articles.map(
        (article) => markup`<a class="contents-entry" href="#">
            <span dir="auto">${article.title}</span>
            <span class="metadata">${article.duration}</span>
        </a>`,
    );
    return markup`<h2 class="label">${title}</h2>${entries}`;
}

function renderSection({ title, summary, articles }: SectionView, sectionIndex: number): Markup {
    return markup`<section class="divider" data-outline-level="1" data-outline-title="${title}">
            <p class="divider-number">${sectionIndex + 1}</p>
            <h1>${title}</h1>
            <p class="metadata">${summary}</p>
        </section>
        ${articles.map(renderArticle)}`;
}
