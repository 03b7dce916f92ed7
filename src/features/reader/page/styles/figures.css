figure,
.scroller {
    margin-block: 1.3rem;
    break-inside: avoid;
}

figure img {
    --max-height: 200vh;

    display: block;
    width: min(100%, var(--width) * 1px, var(--max-height) * var(--width) / var(--height));
    height: auto;
    aspect-ratio: var(--width) / var(--height);
    margin-inline: auto;
    overflow: clip;
    border-radius: 6px;
    background: var(--surfaceVariant);
}

.dark figure img.loaded {
    opacity: 0.88;
}

figure img:not([src]) {
    position: relative;
}

/* Covers the broken-image icon that Chromium draws beside the alt text. */
figure img:not([src])::after {
    content: attr(alt);
    position: absolute;
    inset: 0;
    background: inherit;
}

figure img:not([src]),
figure img:not([src])::after {
    padding: 16px;
    align-content: center;
    text-align: center;
}

figure img,
figcaption,
caption {
    color: var(--onSurfaceVariant);
    font: calc(3px + 0.58rem) / 1.45 var(--sans);
    hyphens: manual;
}

figcaption {
    margin-top: 0.7em;
}

caption {
    max-width: calc(100vw - 2 * var(--gutter));
    padding-bottom: 0.7em;
    text-align: start;
}

code {
    font: 0.84em var(--monospace);
    hyphens: manual;
}

:not(pre) > code {
    padding: 0.1em 0.3em;
    border-radius: 4px;
    background: var(--surfaceVariant);
}

pre {
    padding: 14px 16px;
    overflow-x: auto;
    border-radius: 10px;
    background: var(--surfaceVariant);
    font: 0.75rem / 1.55 var(--monospace);
    tab-size: 4;
}

pre code {
    font: inherit;
}

pre,
math {
    direction: ltr;
}

/* The `local` layers scroll with the content, and hide the shadow of an edge that is reached. */
.scroller {
    overflow: auto;
    background:
        linear-gradient(to right, var(--background) 50%, transparent) left / 40px 100% local,
        linear-gradient(to left, var(--background) 50%, transparent) right / 40px 100% local,
        linear-gradient(to right, var(--track), transparent) left / 14px 100%,
        linear-gradient(to left, var(--track), transparent) right / 14px 100%;
    background-repeat: no-repeat;
}

.scroller > math {
    width: max-content;
    margin-inline: auto;
    padding-block: 0.25em;
}

table {
    min-width: 100%;
    border-block: 1.5px solid var(--onSurfaceVariant);
    border-collapse: collapse;
    font: 0.78rem / 1.4 var(--sans);
    font-variant-numeric: tabular-nums;
    hyphens: manual;
}

tr + tr {
    border-top: 1px solid var(--track);
}

th,
td {
    padding-block: 0.6em;
    text-align: start;
    vertical-align: top;
}

:is(th, td):not(:last-child) {
    padding-inline-end: 1.1em;
}
