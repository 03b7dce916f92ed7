import { escapeUTF8 as escapeHtml } from 'entities';
import { getIllustrationPath, getPublishedDate, readArticleHtml } from './sampleContent.js';
import { FEED_WRITERS, OPML_PATH } from './sampleFeeds.js';
import { SAMPLE_FILES } from './sampleFiles.js';
import {
    SAMPLE_PUBLICATIONS,
    type SampleArticle,
    type SamplePublication,
} from './samplePublications.js';

type Masthead = Pick<SamplePublication, 'name' | 'tagline' | 'path' | 'feedPath' | 'feedFormat'>;

interface PageContent {
    title: string;
    headHtml?: string;
    mainHtml: string;
}

const INDEX_MASTHEAD: Masthead = {
    name: 'Inkfold samples',
    tagline: 'Links to save, feeds to follow and files to upload',
    path: '/',
    feedPath: null,
    feedFormat: null,
};

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function renderLink(path: string, label: string): string {
    return `<a href="${path}">${escapeHtml(label)}</a>`;
}

function renderMetaProperty(property: string, content: string): string {
    return `<meta property="${property}" content="${escapeHtml(content)}">`;
}

function renderFeedDiscoveryLink({ name, feedPath, feedFormat }: Masthead): string {
    if (!feedPath || !feedFormat) {
        return '';
    }
    const { contentType } = FEED_WRITERS[feedFormat];
    return `<link rel="alternate" type="${contentType}" title="${escapeHtml(name)}" href="${feedPath}">`;
}

function renderArticleCards(articles: SampleArticle[]): string {
    const cards = articles.map(
        (article) => `<li>
            <img src="${getIllustrationPath(article.slug)}" alt="" width="300" height="200">
            <h3>${renderLink(article.path, article.title)}</h3>
            <p>${escapeHtml(article.summary)}</p>
        </li>`,
    );
    return `<ul class="cards">${cards.join('')}</ul>`;
}

/** Wraps `mainHtml` in the boilerplate that article extraction has to remove. */
function renderPage(masthead: Masthead, { title, headHtml = '', mainHtml }: PageContent): string {
    const navigationLinks = SAMPLE_PUBLICATIONS.map(({ path, name }) => renderLink(path, name));
    return `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    ${renderMetaProperty('og:site_name', masthead.name)}
    ${headHtml}
    ${renderFeedDiscoveryLink(masthead)}
    <link rel="stylesheet" href="/site.css">
</head>
<body>
    <nav class="site-nav">${renderLink('/', 'All samples')} ${navigationLinks.join(' ')}</nav>
    <header class="masthead">
        ${renderLink(masthead.path, masthead.name)}
        <p>${escapeHtml(masthead.tagline)}</p>
    </header>
    <main>
        ${mainHtml}
        <div class="newsletter-signup">
            <h2>Never miss a story</h2>
            <p>Sign up and get the best of ${escapeHtml(masthead.name)} every Friday.</p>
            <form><input type="email" aria-label="E-mail address"> <button>Sign up</button></form>
        </div>
    </main>
    <footer class="site-footer">All publications, authors and characters here are fictional.</footer>
    <dialog class="cookie-notice" open>
        <form method="dialog">We use cookies to improve your visit. <button>Accept</button></form>
    </dialog>
</body>
</html>`;
}

function renderArticleMetadata(article: SampleArticle, origin: string): string {
    return [
        `<meta name="author" content="${escapeHtml(article.author)}">`,
        `<meta name="description" content="${escapeHtml(article.summary)}">`,
        renderMetaProperty('og:type', 'article'),
        renderMetaProperty('og:title', article.title),
        renderMetaProperty('og:url', origin + article.path),
        renderMetaProperty('og:image', origin + getIllustrationPath(article.slug)),
        renderMetaProperty('article:published_time', getPublishedDate(article).toISOString()),
    ].join('\n');
}

export function renderArticlePage(
    publication: SamplePublication,
    article: SampleArticle,
    origin: string,
): string {
    const publishedDate = getPublishedDate(article);
    const relatedArticles = publication.articles.filter(({ slug }) => slug !== article.slug);
    return renderPage(publication, {
        title: `${article.title} | ${publication.name}`,
        headHtml: renderArticleMetadata(article, origin),
        mainHtml: `<article>
            <header>
                <h1>${escapeHtml(article.title)}</h1>
                <p class="byline">
                    By <span class="author">${escapeHtml(article.author)}</span> ·
                    <time datetime="${publishedDate.toISOString()}">${DATE_FORMAT.format(publishedDate)}</time>
                </p>
            </header>
            <div class="share-bar">
                Share this story <a href="#email">E-mail</a> <a href="#copy">Copy link</a>
            </div>
            <div class="article-body">${readArticleHtml(article.slug, origin)}</div>
        </article>
        <div class="related-stories">
            <h2>More from ${escapeHtml(publication.name)}</h2>
            ${renderArticleCards(relatedArticles)}
        </div>`,
    });
}

export function renderFrontPage(publication: SamplePublication): string {
    return renderPage(publication, {
        title: publication.name,
        mainHtml: `<h1>Latest stories</h1>${renderArticleCards(publication.articles)}`,
    });
}

function renderIndexSection({
    name,
    path,
    feedPath,
    feedFormat,
    articles,
}: SamplePublication): string {
    const feedHtml =
        feedPath && feedFormat
            ? renderLink(feedPath, FEED_WRITERS[feedFormat].label)
            : 'No feed. Save these as links.';
    return `<h2>${renderLink(path, name)}</h2><p>${feedHtml}</p>${renderArticleCards(articles)}`;
}

export function renderIndexPage(): string {
    const fileItems = SAMPLE_FILES.map(
        ({ path, fileName }) => `<li>${renderLink(path, fileName)}</li>`,
    );
    return renderPage(INDEX_MASTHEAD, {
        title: INDEX_MASTHEAD.name,
        mainHtml: `<h1>Things to try</h1>
            ${SAMPLE_PUBLICATIONS.map(renderIndexSection).join('')}
            <h2>A feed list to import</h2>
            <p>${renderLink(OPML_PATH, 'subscriptions.opml')} has the three feeds above and one that no longer exists.</p>
            <h2>Files to upload</h2>
            <ul>${fileItems.join('')}</ul>`,
    });
}
