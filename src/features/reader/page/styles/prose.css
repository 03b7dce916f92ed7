.prose {
    --block-gap: calc(var(--lineHeight) * 0.55em);

    text-wrap-style: pretty;
    hyphens: auto;
    hyphenate-limit-chars: 8 4 3;
    -webkit-hyphenate-limit-before: 4;
    -webkit-hyphenate-limit-after: 3;
}

/* Light text on black looks heavier than dark text on paper. */
.dark .prose {
    color: color-mix(in srgb, var(--onSurface) 90%, var(--background));
}

:where(.prose, .prose :is(blockquote, li, td, th)) > :where(* + :is(p, ul, ol, blockquote, pre)) {
    margin-top: var(--block-gap);
}

.prose :is(h2, h3, h4) {
    margin-top: 1.7rem;
    font-size: 1rem;
    line-height: 1.3;
    hyphens: manual;
    text-wrap: balance;
    break-after: avoid;
    break-inside: avoid;
}

.prose h2 {
    font-size: calc(4px + 1rem);
}

.prose h3 {
    font-size: calc(1px + 1rem);
}

.prose :is(h2, h3, h4) + * {
    margin-top: 0.55rem;
}

.prose a {
    color: inherit;
    text-decoration-color: var(--accent);
    text-decoration-thickness: 1px;
    text-underline-offset: 0.18em;
    -webkit-touch-callout: none;
}

blockquote {
    padding-inline-start: 1em;
    border-inline-start: 2px solid var(--accent);
}

ul,
ol {
    padding-inline-start: 1.5em;
}

li + li,
li > :is(ul, ol) {
    margin-top: 0.35em;
}

::marker {
    color: var(--accent);
}

hr {
    margin-block: 1.4rem;
    border: 0;
    color: var(--onSurfaceVariant);
    text-align: center;
}

hr::after {
    content: '· · ·';
    word-spacing: 0.6em;
}

sub,
sup {
    font-size: 0.72em;
    line-height: 0;
}

.prose [role='doc-noteref'] {
    position: relative;
    padding-inline: 0.15em;
    color: var(--accent);
    font: 600 0.68em / 0 var(--sans);
    text-decoration: none;
    vertical-align: super;
}

/* Enlarges the touch target without moving the text. */
[role='doc-noteref']::after {
    content: '';
    position: absolute;
    inset: -15px -17px;
}

[role='doc-endnotes'] {
    margin-top: 2rem;
    padding-top: 1rem;
    border-top: 1px solid var(--track);
    color: var(--onSurfaceVariant);
    font-size: 0.84em;
}

mark {
    background: color-mix(in srgb, var(--accent) 5%, var(--accentContainer));
    color: inherit;
}

/* A dot in the margin, beside the first line of a highlight that has a note. */
mark.annotated::before {
    content: '•';
    position: absolute;
    inset-inline-start: calc(var(--gutter) - 20px);
    width: 16px;
    color: var(--accent);
    font: 600 18px / calc(var(--lineHeight) * 1rem) var(--sans);
    text-align: center;
}

.spoken {
    border-radius: 1px;
    background: var(--surfaceVariant);
    box-shadow: 0 0 0 8px var(--surfaceVariant);
}
