import { parseWebUrl } from '../../articles/safeValues.js';
import { detachFootnotes } from './detachFootnotes.js';
import { normalizeCaptions } from './normalizeCaptions.js';
import { normalizeCode } from './normalizeCode.js';
import { normalizeImages } from './normalizeImages.js';
import { normalizeInlineText } from './normalizeInlineText.js';
import { removeButtons, replaceVideoEmbeds, resolveLinks } from './normalizeLinks.js';
import { normalizeMath } from './normalizeMath.js';
import { normalizeEmphasis, removePermalinks } from './normalizeStyles.js';

/**
 * Rewrites the many ways in which publishers mark up code, math, images, videos and footnotes as
 * the one way that `parseArticleHtml` reads. The footnotes leave `root` and are returned.
 */
export async function normalizeContent(
    root: Element,
    pageUrl?: string,
): Promise<{ endnotesHtml: string }> {
    const declaredBase = root.ownerDocument.querySelector('base[href]')?.getAttribute('href');
    const baseUrl = parseWebUrl(declaredBase ?? '', pageUrl)?.href ?? pageUrl;
    resolveLinks(root, baseUrl);
    normalizeCode(root);
    await normalizeMath(root);
    normalizeImages(root, baseUrl);
    replaceVideoEmbeds(root, baseUrl);
    removeButtons(root);
    normalizeCaptions(root);
    normalizeEmphasis(root);
    normalizeInlineText(root);
    removePermalinks(root);
    return { endnotesHtml: detachFootnotes(root) };
}
