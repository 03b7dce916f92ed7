import type { PageAction } from '@/features/reader/bridge/pageEvents';
import { renderCoverArt } from '@/features/reader/document/coverArtMarkup';
import { markup, type Markup } from '@/features/reader/document/markup';
import { ARTICLE_OUTLINE_LEVEL } from '@/features/reader/outline';

/** Selects the quarter circle of the app icon. */
const APP_MARK_SEED = 0;

export interface ArticleView {
    source: string;
    title: string;
    author?: string | null;
    /** The parts of the byline after the author, such as the reading time. */
    details: (string | false | null)[];
    language: string | null;
    /** In the server's sanitized article format. */
    html: string;
}

export interface EndingView {
    title: string;
    message: string;
    /** The first is the primary button. */
    buttons: { action: PageAction; label: string }[];
}

export function renderArticle({
    source,
    title,
    author,
    details,
    language,
    html,
}: ArticleView): Markup {
    // The page has no network access, so it requests each image from the app.
    const body = { html: html.replaceAll('<img src=', '<img data-source=') };
    const byline = [author !== source && author, ...details].flatMap((detail) =>
        detail ? markup`<span><bdi>${detail}</bdi></span>` : [],
    );

    return markup`<article lang="${language ?? ''}">
        <header class="opener" data-outline-level="${ARTICLE_OUTLINE_LEVEL}" data-outline-title="${title}">
            <p class="label"><bdi>${source}</bdi></p>
            <h1>${title}</h1>
            <p class="metadata">${byline}</p>
        </header>
        <div class="prose">${body}</div>
    </article>`;
}

export function renderEnding({ title, message, buttons }: EndingView): Markup {
    return markup`<footer class="ending">
        ${renderCoverArt(APP_MARK_SEED)}
        <h2>${title}</h2>
        <p class="metadata">${message}</p>
        ${buttons.map(({ action, label }) => markup`<button data-action="${action}">${label}</button>`)}
    </footer>`;
}
