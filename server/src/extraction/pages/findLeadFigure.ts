import { selectAll } from '../html/dom.js';

/** A shorter file name, such as `image` or `1200`, does not identify a picture. */
const MIN_FILE_STEM_LENGTH = 8;
const SITE_IMAGE_PATTERN = /logo|icon|avatar|default/i;

/**
 * Returns the opening picture if it stands outside `parts`, as it does in most page headers. It is
 * the picture that the page both shows and declares as its preview image, at any size.
 */
export function findLeadFigure(
    body: Element,
    parts: Element[],
    leadImageUrl: string,
): Element | null {
    const fileName = new URL(leadImageUrl).pathname.split(/\/|%2F/i).at(-1) ?? '';
    const fileStem = fileName.replace(/(?:-\d+x\d+|-scaled)?\.\w+$/, '');
    if (fileStem.length < MIN_FILE_STEM_LENGTH || SITE_IMAGE_PATTERN.test(fileStem)) return null;
    const images = selectAll(body, 'img').filter((image) =>
        image.getAttribute('src')?.includes(fileStem),
    );
    if (images.some((image) => parts.some((part) => part.contains(image)))) return null;
    return images[0]?.closest('figure') ?? images[0] ?? null;
}
