import { parseWebUrl } from '../../articles/safeValues.js';
import { getText, replaceElement, selectAll } from './dom.js';

const TARGET_WIDTH_PIXELS = 1200;
/** The assumed layout width of an image whose `srcset` gives pixel densities. */
const LAYOUT_WIDTH_PIXELS = 600;
/** Icons, avatars, spacers and tracking pixels declare a width of at most this. */
const MAX_ICON_WIDTH_PIXELS = 50;
const MAX_SPACER_HEIGHT_PIXELS = 3;
const MAX_SRCSET_LENGTH = 10_000;

/** A source with a maximum viewport width is a smaller copy for phones. */
const WIDE_SOURCE_SELECTOR = 'source:not([media*="max-width"])';
const LAZY_SRCSET_PATTERN = /^data-.*srcset$/;
const LAZY_SRC_PATTERN = /-src$|^data-(?:original|lazy|lazyload)$/;
const SRCSET_CANDIDATE_PATTERN = /([^\s,]\S*?)(?:\s+([\d.]+)([wx])\s*(?:,|$)|\s*,\s|\s*$)/g;
/** An empty SVG that reserves the space of a lazy image. */
const PLACEHOLDER_PATTERN = /^data:image\/svg\+xml.{0,250}$/;
const EMOJI_PATTERN = /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator})[^\p{L}\s]{0,10}$/u;

/** Gives every image one absolute `src` of a useful size, and removes icons and pixels. */
export function normalizeImages(root: Element, baseUrl: string | undefined): void {
    for (const noscript of selectAll(root, 'noscript')) promoteNoscriptImage(noscript);
    for (const image of selectAll(root, 'img, amp-img')) normalizeImage(image, baseUrl);
}

/** A lazy loader's `<noscript>` holds the real image, and the element beside it a placeholder. */
function promoteNoscriptImage(noscript: Element): void {
    const image = noscript.querySelector('img');
    if (!image || isIcon(image) || getText(noscript) !== '') return;
    const placeholder = [noscript.previousElementSibling, noscript.nextElementSibling]
        .filter((sibling) => getText(sibling) === '')
        .map((sibling) => (sibling?.localName === 'img' ? sibling : sibling?.querySelector('img')))
        .find(Boolean);
    placeholder?.remove();
    noscript.replaceWith(noscript.querySelector('picture') ?? image);
}

function normalizeImage(image: Element, baseUrl: string | undefined): void {
    const alt = image.getAttribute('alt')?.trim() ?? '';
    const src = listSources(image)
        .map((source) => resolveSource(source.trim(), baseUrl))
        .find(Boolean);
    if (EMOJI_PATTERN.test(alt)) {
        image.replaceWith(alt);
    } else if (!src || isIcon(image)) {
        image.remove();
    } else {
        const replacement = replaceElement(image, 'img', []);
        replacement.setAttribute('src', src);
        replacement.setAttribute('alt', alt);
    }
}

/** Returns candidate URLs, best first. The `src` of a lazy image is only a placeholder. */
function listSources(image: Element): string[] {
    const picture = image.closest('picture');
    const elements = [image, ...(picture ? selectAll(picture, WIDE_SOURCE_SELECTOR) : [])];
    return [
        ...listLazySources(elements),
        ...elements.map((element) => selectSrcsetUrl(element.getAttribute('srcset') ?? '')),
        image.getAttribute('src') ?? '',
    ].filter((source) => source.trim() !== '' && !PLACEHOLDER_PATTERN.test(source));
}

function listLazySources(elements: Element[]): string[] {
    const listValues = (namePattern: RegExp): string[] =>
        elements.flatMap((element) => listAttributeValues(element, namePattern));
    return [
        ...listValues(LAZY_SRCSET_PATTERN).map(selectSrcsetUrl),
        ...listValues(LAZY_SRC_PATTERN),
    ];
}

function listAttributeValues(element: Element, namePattern: RegExp): string[] {
    return element
        .getAttributeNames()
        .filter((name) => namePattern.test(name))
        .map((name) => element.getAttribute(name) ?? '')
        .filter((value) => /[./]/.test(value));
}

/** Returns the smallest candidate of at least `TARGET_WIDTH_PIXELS`, else the largest. */
function selectSrcsetUrl(srcset: string): string {
    if (srcset.startsWith('data:') || srcset.length > MAX_SRCSET_LENGTH) return '';
    const candidates = [...srcset.matchAll(SRCSET_CANDIDATE_PATTERN)]
        .map(([, url = '', size = '1', unit]) => ({
            url,
            width: Number(size) * (unit === 'w' ? 1 : LAYOUT_WIDTH_PIXELS),
        }))
        .sort((left, right) => left.width - right.width);
    const candidate = candidates.find(({ width }) => width >= TARGET_WIDTH_PIXELS);
    return (candidate ?? candidates.at(-1))?.url ?? '';
}

function resolveSource(source: string, baseUrl: string | undefined): string | undefined {
    return /^(?:cid:|data:image\/)/.test(source) ? source : parseWebUrl(source, baseUrl)?.href;
}

function isIcon(image: Element): boolean {
    const width = getDeclaredPixels(image, 'width');
    // One pixel is then the size of the placeholder.
    if (width <= 1 && listLazySources([image]).length > 0) return false;
    return (
        width <= MAX_ICON_WIDTH_PIXELS ||
        getDeclaredPixels(image, 'height') <= MAX_SPACER_HEIGHT_PIXELS
    );
}

/** Returns NaN if `dimension` is not declared in pixels. The style overrides the attribute. */
function getDeclaredPixels(image: Element, dimension: 'width' | 'height'): number {
    const stylePattern = new RegExp(`(?:^|;)\\s*${dimension}\\s*:([^;!]+)`);
    const value =
        stylePattern.exec(image.getAttribute('style') ?? '')?.[1] ?? image.getAttribute(dimension);
    return value ? Number(value.replace('px', '')) : NaN;
}
