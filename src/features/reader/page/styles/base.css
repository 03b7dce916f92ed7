* {
    box-sizing: border-box;
    margin: 0;
}

html {
    --serif: Literata, Georgia, serif;
    --sans: Inter, system-ui, sans-serif;
    --monospace: ui-monospace, Menlo, monospace;
    --gutter: max(min(24px, 6.25vw), (100vw - 34rem) / 2);

    background: var(--background);
    color: var(--onSurface);
    font: var(--fontSize) / var(--lineHeight) var(--serif);
    overflow-wrap: break-word;
    /* The script keeps the position through a reflow, on iOS too. */
    overflow-anchor: none;
    text-size-adjust: none;
    -webkit-tap-highlight-color: transparent;
}

html.dark {
    color-scheme: dark;
}

html.sans {
    font-family: var(--sans);
    font-variant-ligatures: no-contextual;
}

::selection {
    background: color-mix(in srgb, var(--accent) 28%, transparent);
}

button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    user-select: none;
}

a:active,
button:active {
    opacity: 0.6;
}

.scrolling main {
    padding: calc(var(--topInset) + 24px) var(--gutter) calc(var(--bottomInset) + 24px);
    overflow-x: clip;
}

/* Display sizes grow more slowly than the text, so that a title still fits at size 30. */
h1 {
    font-size: calc(13px + 0.835rem);
    line-height: 1.22;
    letter-spacing: -0.01em;
    text-wrap: balance;
}

.label {
    color: var(--accent);
    font: 600 calc(6px + 0.335rem) / 1.35 var(--sans);
    letter-spacing: 0.075em;
    text-transform: uppercase;
}

.metadata {
    color: var(--onSurfaceVariant);
    font: calc(5px + 0.445rem) / 1.4 var(--sans);
}

.metadata span:not(:last-child)::after {
    content: ' · ';
}

.opener {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-bottom: 1.1rem;
}

/* Tracking breaks the joins of Arabic script. */
[dir='rtl'] :is(h1, .label) {
    letter-spacing: 0;
    line-height: 1.45;
}
