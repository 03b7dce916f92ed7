import { parseWebUrl } from '../../articles/safeValues.js';
import { normalizeLabel, type ArticleMetadata } from '../createArticle.js';
import { getText, selectAll } from '../html/dom.js';
import { getComparisonKey } from '../tidyTree.js';
import type { ReadabilityResult } from './runReadability.js';

const SEGMENT_SEPARATOR_PATTERN = / (?:[-–—|•·»]|::) /;
const TITLE_SUFFIX_PATTERN = new RegExp(`^(.+)${SEGMENT_SEPARATOR_PATTERN.source}(.+)$`);
/** A heading that makes up less of the declared title is the name of a section or of the site. */
const MIN_HEADLINE_SHARE = 0.35;
const AUTHOR_SELECTOR = '[itemprop="author"] [itemprop="name"], [rel="author"], .author-name';
const BYLINE_PREFIX_PATTERN = /^(?:.*\bby\b|(?:the )?authors?\b|von |par |por |&)[: ]*/i;
const NAME_PATTERN = /^\p{L}[^\d@/:]{1,80}$/u;

/** Refines the metadata that Readability read from JSON-LD and `<meta>` elements. */
export function readPageMetadata(
    document: Document,
    result: ReadabilityResult,
    pageUrl: URL,
): ArticleMetadata {
    const siteName = getFirstSegment(result?.siteName);
    const siteKeys = [siteName, pageUrl.hostname].map(getComparisonKey);
    const imageUrl = getValue(document, 'meta[property="og:image"], meta[name="twitter:image"]');
    const title = selectTitle(document, getDeclaredTitle(document, result), siteKeys);
    const date =
        result?.publishedTime ??
        getValue(document, '[itemprop="datePublished"], article time[datetime]') ??
        getHeaderDate(document, title);
    const bylines = [result?.byline, getText(document.querySelector(AUTHOR_SELECTOR))];
    return {
        title,
        author: bylines.map(parseByline).find((name) => NAME_PATTERN.test(name)),
        siteName,
        language:
            document.documentElement.getAttribute('lang') ||
            getValue(document, 'meta[property="og:locale"]'),
        publishedAt: date ? new Date(date) : null,
        leadImageUrl: imageUrl ? parseWebUrl(imageUrl, pageUrl.href)?.href : null,
    };
}

/** Readability cuts a `<title>` at its punctuation, sometimes leaving only the site's name. */
function getDeclaredTitle(document: Document, result: ReadabilityResult): string {
    const title = normalizeLabel(result?.title) ?? '';
    const documentTitle = getText(document.querySelector('title'));
    const isCut = documentTitle.endsWith(title) && !getValue(document, 'meta[property="og:title"]');
    return isCut ? documentTitle : title;
}

/** Prefers the visible headline, which lacks the site's name, if `declaredTitle` contains it. */
function selectTitle(document: Document, declaredTitle: string, siteKeys: string[]): string {
    const title = removeSiteName(declaredTitle, siteKeys);
    const headings = selectAll(document, 'h1').filter(
        (heading) => !isSiteName(getText(heading), siteKeys),
    );
    const headline = headings.find(
        (heading) => isSiteName(title, siteKeys) || isHeadline(heading, title),
    );
    return headline ? getHeadingText(headline) : title;
}

function getHeaderDate(document: Document, title: string): string | null | undefined {
    const headline = selectAll(document, 'h1').find((heading) => getHeadingText(heading) === title);
    return headline?.closest('header')?.querySelector('time')?.getAttribute('datetime');
}

function getHeadingText(heading: Element): string {
    const copy = heading.cloneNode(true) as Element;
    for (const lineBreak of selectAll(copy, 'br')) lineBreak.replaceWith(' ');
    return getText(copy);
}

function isHeadline(heading: Element, title: string): boolean {
    const key = getComparisonKey(getText(heading));
    const segmentKeys = title.split(SEGMENT_SEPARATOR_PATTERN).map(getComparisonKey);
    if (key === segmentKeys[0]) return true;
    // Outside the content, a heading that equals a later segment is the site's banner.
    if (segmentKeys.includes(key)) return heading.closest('article, main') !== null;
    const titleKey = segmentKeys.join('');
    return titleKey.includes(key) && key.length >= titleKey.length * MIN_HEADLINE_SHARE;
}

function removeSiteName(title: string, siteKeys: string[]): string {
    const [, prefix, suffix] = TITLE_SUFFIX_PATTERN.exec(title) ?? [];
    if (!prefix || !suffix) return title;
    if (isSiteName(prefix, siteKeys)) return suffix;
    const isSuffix =
        isSiteName(suffix, siteKeys) ||
        (title.endsWith(`| ${suffix}`) && suffix.length < prefix.length);
    return isSuffix ? removeSiteName(prefix, siteKeys) : title;
}

function isSiteName(text: string, siteKeys: string[]): boolean {
    return siteKeys.some((siteKey) => siteKey.includes(getComparisonKey(text)));
}

function parseByline(byline: string | null | undefined): string {
    return getFirstSegment(byline).replace(BYLINE_PREFIX_PATTERN, '').replace(/,$/, '');
}

function getFirstSegment(label: string | null | undefined): string {
    return normalizeLabel(label)?.split(SEGMENT_SEPARATOR_PATTERN)[0] ?? '';
}

function getValue(document: Document, selector: string): string | null {
    const element = document.querySelector(selector);
    return element?.getAttribute('content') ?? element?.getAttribute('datetime') ?? null;
}
