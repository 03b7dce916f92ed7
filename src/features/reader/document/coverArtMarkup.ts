import coverPatterns from '@/api/generated/coverArt.json';
import { markup, type Markup } from '@/features/reader/document/markup';

export function renderCoverArt(seed: number): Markup {
    const paths = coverPatterns[seed % coverPatterns.length]?.shapes.map(
        ({ path, fill }) => markup`<path d="${path}" fill="${fill}"/>`,
    );
    return markup`<svg aria-hidden="true" viewBox="0 0 100 100">${paths}</svg>`;
}
