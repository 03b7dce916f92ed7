.paged main {
    --page-height: calc(100vh - var(--topInset) - var(--bottomInset));

    position: fixed;
    top: 0;
    left: 0;
    height: 100vh;
    padding-block: var(--topInset) var(--bottomInset);
    overflow: hidden;
    /* WebKit does not paginate with `column-count: 1`. */
    column-width: 100vw;
    column-gap: 0;
    column-fill: auto;
    touch-action: none;
}

@media not (prefers-reduced-motion) {
    .paged main {
        scroll-behavior: smooth;
    }
}

.paged main > * {
    padding-inline: var(--gutter);
}

.paged main > * + * {
    break-before: column;
}

.paged .opener {
    padding-block: 1.5rem 1rem;
    border-bottom: 1px solid var(--track);
}

.paged article > .prose > p + p {
    margin-top: 0;
    text-indent: 1.3em;
}

/* The end mark of an article. The no-break space keeps it on the line of the last word. */
.paged article > .prose > p:is(:last-child, :has(+ [role='doc-endnotes']))::after {
    content: '\a0■';
    color: var(--accent);
    font: 0.7em var(--sans);
    word-spacing: 0.3em;
}

.paged figure img {
    --max-height: calc(var(--page-height) * 0.75);
}

/* A lead image leaves room for the opener, which would otherwise be alone on its page. */
.paged article > .prose > figure:first-child img {
    --max-height: max(var(--page-height) * 0.3, var(--page-height) - 14.5rem);
}

/* A scroll container cannot continue on the next page, so a long one scrolls vertically too. */
.paged :is(pre, .scroller) {
    break-inside: avoid;
    max-height: var(--page-height);
}

.cover,
.divider,
.paged .ending {
    display: flex;
    flex-direction: column;
    justify-content: center;
    height: calc(var(--page-height) - 1px);
    overflow: clip;
    break-inside: avoid;
}

/* A cover depicts printed paper in both themes. 1em is a tenth of its width. */
.cover-paper {
    width: 10em;
    height: 13.6em;
    margin-inline: auto;
    padding: 0.6em 0.8em 0;
    border-radius: 0.25em;
    background: linear-gradient(to right, #e9e3d6, #fffdf8 6%, #f3ede0);
    box-shadow:
        0 1px 2px rgb(28 25 23 / 16%),
        0 6px 18px rgb(28 25 23 / 18%);
    color: #1c1917;
    font-size: min((100vw - 2 * var(--gutter)) / 10, var(--page-height) / 15);
}

.cover h1 {
    font: 700 1.85em / 1.4 var(--serif);
}

.cover svg {
    display: block;
}

.cover p {
    display: flex;
    justify-content: space-between;
    font: 600 0.42em / 4.7 var(--sans);
}

.divider {
    gap: 8px;
    padding-bottom: 15vh;
}

.divider-number {
    margin-bottom: 8px;
    border-bottom: 2px solid var(--onSurface);
    color: var(--accent);
    font: 72px / 1.3 var(--serif);
}

.divider h1 {
    font-size: calc(24px + 0.55rem);
}

.contents h1 {
    padding-top: 0.5rem;
}

.contents .label {
    margin-top: 1.4rem;
    break-after: avoid;
}

.contents-entry {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: baseline;
    gap: 16px;
    min-height: 44px;
    padding-block: 11px;
    border-bottom: 1px solid var(--outline);
    color: inherit;
    font-size: 0.94rem;
    line-height: 1.35;
    text-decoration: none;
    break-inside: avoid;
}
