import { sendEvent } from './appChannel';
import { prepareArticles } from './articles';
import { listOutline } from './blocks';
import { setUpContentsLinks } from './contentsLinks';
import { getElement } from './elements';
import { setUpHighlights } from './highlights';
import { setUpImages } from './images';
import { setUpImageViewer } from './imageViewer';
import { trackLocation } from './location';
import { setUpNarration } from './narration';
import { setUpOverlays } from './overlays';
import { createPagedLayout } from './pagedLayout';
import { setUpPageTurns } from './pageTurns';
import { setUpPresses } from './presses';
import { setUpScrolling } from './scrolling';
import { createScrollingLayout } from './scrollingLayout';
import { setUpSelection } from './selection';

/** The server's positions and highlights index the same top-level blocks. */
const ARTICLE_BLOCK_SELECTOR = 'article > .prose > *';
const ISSUE_BLOCK_SELECTOR = `[data-outline-title], ${ARTICLE_BLOCK_SELECTOR}, .ending`;

function startArticle(): void {
    const blocks = [...document.querySelectorAll<HTMLElement>(ARTICLE_BLOCK_SELECTOR)];
    const layout = createScrollingLayout(blocks);

    setUpScrolling(blocks, layout, trackLocation(layout));
    setUpPresses(() => sendEvent({ type: 'backgroundPressed' }));
    setUpImages(document);
    setUpSelection(blocks);
    setUpHighlights(blocks);
    setUpNarration(blocks);
    sendEvent({ type: 'loaded', outline: listOutline(blocks, 'h2, h3, h4') });
}

function startIssue(): void {
    const blocks = [...document.querySelectorAll<HTMLElement>(ISSUE_BLOCK_SELECTOR)];
    const layout = createPagedLayout(blocks);
    const tracker = trackLocation(layout);

    setUpPageTurns(layout, tracker);
    setUpImages(getElement('main'));
    setUpContentsLinks(blocks, tracker);
    sendEvent({ type: 'loaded', outline: listOutline(blocks, '[data-outline-title]') });
}

document.addEventListener('DOMContentLoaded', async () => {
    // With the fonts decoded first, the text is laid out once and no position shifts afterwards.
    await Promise.allSettled([...document.fonts].map((font) => font.load()));

    prepareArticles();
    setUpOverlays();
    setUpImageViewer();
    if (document.body.classList.contains('paged')) startIssue();
    else startArticle();
});
