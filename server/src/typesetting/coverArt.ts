import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ASSETS_DIRECTORY } from './assetPaths.js';

const DIVIDER_ART_WIDTH_PIXELS = 400;

interface CoverDesign {
    shapes: { fill: string; path: string }[];
}

const coverDesigns = JSON.parse(
    readFileSync(join(ASSETS_DIRECTORY, 'coverArt.json'), 'utf8'),
) as CoverDesign[];
const pngsBySvg = new Map<string, Buffer>();

export function renderCoverArtSvg(issueNumber: number): string {
    const shapes = coverDesigns[issueNumber % coverDesigns.length]?.shapes ?? [];
    const paths = shapes.map(({ fill, path }) => `<path fill="${fill}" d="${path}"/>`);
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${paths.join('')}</svg>`;
}

/** Dividers take the designs that follow the cover's, in order. */
export function renderDividerArtSvg(issueNumber: number, sectionIndex: number): string {
    return renderCoverArtSvg(issueNumber + sectionIndex + 1);
}

/** For the EPUB, since Kindle does not show SVG reliably. */
export async function renderDividerArtPng(
    issueNumber: number,
    sectionIndex: number,
): Promise<Buffer> {
    const svg = renderDividerArtSvg(issueNumber, sectionIndex);
    const png = pngsBySvg.get(svg) ?? (await rasterizeArt(svg));
    pngsBySvg.set(svg, png);
    return png;
}

function rasterizeArt(svg: string): Promise<Buffer> {
    return sharp(Buffer.from(svg)).resize(DIVIDER_ART_WIDTH_PIXELS).removeAlpha().png().toBuffer();
}
