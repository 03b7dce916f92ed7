import { getBlockText } from '../../articles/articleText.js';
import type { Block, Inline } from '../../articles/articleTree.js';

const WEB_LINK_PATTERN =
    /\b(?:view|read|open|see)\b.{0,30}\b(?:browser|online|on the web|web ?page)\b|\b(?:web|online) version\b|im browser|dans (?:le|votre) navigateur|en (?:el|tu|su) navegador/i;
const MAX_WEB_LINK_LENGTH = 80;
const MAX_WEB_LINK_INDEX = 4;
const CONTROL_LABEL_PATTERN =
    /^(?:like|comment|restack|share|read in app|forwarded this e-?mail\?.{0,40})$/i;

export function isWebLinkText(text: string): boolean {
    return text.length <= MAX_WEB_LINK_LENGTH && WEB_LINK_PATTERN.test(text);
}

/**
 * Removes reaction buttons and the "view in browser" line, which "Open original" replaces. The
 * footer stays, because it holds the way to unsubscribe.
 */
export function removeMailControls(blocks: Block[]): Block[] {
    const webLinkLine = blocks
        .slice(0, MAX_WEB_LINK_INDEX)
        .find((block) => isWebLinkText(getControlText(block)));
    const textBlocks = blocks.filter(
        (block) => block !== webLinkLine && !CONTROL_LABEL_PATTERN.test(getControlText(block)),
    );
    return textBlocks.length > 0 ? textBlocks : blocks;
}

/** Returns the text of a paragraph that holds a link, else ''. */
function getControlText(block: Block): string {
    return block.type === 'paragraph' && block.children.some(hasLink) ? getBlockText(block) : '';
}

function hasLink(inline: Inline): boolean {
    return inline.type === 'link' || (inline.type === 'styled' && inline.children.some(hasLink));
}
