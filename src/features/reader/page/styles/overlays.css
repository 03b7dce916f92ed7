html:has(dialog[open]) {
    overflow: hidden;
}

dialog {
    max-width: none;
    padding: 0;
    border: 0;
    outline: 0;
    color: inherit;
    overscroll-behavior: contain;
}

dialog::backdrop {
    background: transparent;
}

@media not (prefers-reduced-motion) {
    dialog[open],
    img.loaded {
        animation: fade-in 160ms ease-out;
    }
}

@keyframes fade-in {
    from {
        opacity: 0;
    }
}

#footnote {
    inset-inline: calc(var(--gutter) - 8px);
    width: auto;
    border: 1px solid var(--track);
    border-radius: 16px;
    background: var(--surface);
    box-shadow: 0 8px 28px rgb(0 0 0 / 20%);
}

#footnote-text {
    padding: 14px 16px;
    padding-inline-start: 2.6em;
    font-size: 0.88rem;
    line-height: 1.5;
}

#footnote-text::before {
    content: attr(data-number);
    position: absolute;
    inset-inline-start: 0;
    width: 3.2em;
    color: var(--accent);
    font: 600 0.84em / 1.9 var(--sans);
    text-align: center;
}

#image-viewer {
    width: 100%;
    height: 100%;
    max-height: none;
    background: var(--background);
}

#image-viewport {
    display: flex;
    height: 100%;
    overflow: auto;
    outline: 0;
    overscroll-behavior: contain;
}

#image-viewport img {
    flex: none;
    width: calc(min(100vw, 100vh * var(--aspect-ratio)) * var(--zoom, 1));
    margin: auto;
}

#image-close {
    position: absolute;
    bottom: max(24px, var(--bottomInset) - 52px);
    left: calc(50% - 26px);
    width: 52px;
    height: 52px;
    padding: 15px;
    border-radius: 50%;
    outline: 0;
    background: var(--inverseSurface);
    stroke: var(--onInverseSurface);
    stroke-linecap: round;
    stroke-width: 1.8;
}

/* The app's page indicator occupies the bottom inset. */
.paged #image-close {
    bottom: calc(var(--bottomInset) + 8px);
}
