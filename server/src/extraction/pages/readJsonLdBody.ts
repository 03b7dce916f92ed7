import { decodeHTML } from 'entities';
import type { ArticleTree } from '../../articles/articleTree.js';
import { parsePlainText } from '../documents/parsePlainText.js';
import { parseDocument, selectAll } from '../html/dom.js';
import { convertVisibleContent } from '../html/extractFragment.js';

const MARKUP_PATTERN = /<\/p>|<br\b/i;

/** Returns the first `articleBody` that the page declares for search engines, as text or HTML. */
export async function readJsonLdBody(document: Document, pageUrl: URL): Promise<ArticleTree> {
    const [articleBody = ''] = selectAll(document, 'script[type="application/ld+json"]').flatMap(
        (script) => listArticleBodies(script.textContent),
    );
    return MARKUP_PATTERN.test(articleBody)
        ? convertVisibleContent(parseDocument(articleBody).body, pageUrl.href)
        : parsePlainText(decodeHTML(articleBody));
}

/** The property can be at any depth. Malformed JSON has none. */
function listArticleBodies(json: string): string[] {
    const articleBodies: string[] = [];
    try {
        JSON.parse(json, (key, value: unknown) => {
            if (key === 'articleBody' && typeof value === 'string') articleBodies.push(value);
            return value;
        });
    } catch {
        return [];
    }
    return articleBodies;
}
