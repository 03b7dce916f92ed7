import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ASSETS_DIRECTORY } from './assetPaths.js';

interface CoverDesign {
    shapes: { fill: string; path: string }[];
}

const coverDesigns = JSON.parse(
    readFileSync(join(ASSETS_DIRECTORY, 'coverArt.json'), 'utf8'),
) as CoverDesign[];

export function renderCoverArtSvg(issueNumber: number): string {
    const shapes = coverDesigns[issueNumber % coverDesigns.length]?.shapes ?? [];
    const paths = shapes.map(({ fill, path }) => `<path fill="${fill}" d="${path}"/>`);
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${paths.join('')}</svg>`;
}

/** Dividers take the designs that follow the cover's, in order. */
export function renderDividerArtSvg(issueNumber: number, sectionIndex: number): string {
    return renderCoverArtSvg(issueNumber + sectionIndex + 1);
}
