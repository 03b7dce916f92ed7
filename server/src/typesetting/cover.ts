import sharp from 'sharp';
import { renderCoverArtSvg } from './coverArt.js';
import { formatArticleCount, formatShortDate } from './issueLabels.js';
import { compileSvg } from './typstCompiler.js';

const COVER_SIZE_PIXELS = { width: 1200, height: 1600 };
const COVER_JPEG_QUALITY = 85;

interface CoverRequest {
    number: number;
    /** As YYYY-MM-DD. */
    date: string;
    itemCount: number;
    /** Set on the parts of a split EPUB; 1-based. */
    partNumber?: number;
}

/** The data of assets/pdf/cover.typ. */
interface Cover {
    artSvg: string;
    numberLabel: string;
    summary: string;
}

export function createCover({ number, date, itemCount, partNumber }: CoverRequest): Cover {
    return {
        artSvg: renderCoverArtSvg(number),
        numberLabel: partNumber ? `No. ${number}, part ${partNumber}` : `No. ${number}`,
        summary: `${formatShortDate(date)} · ${formatArticleCount(itemCount)}`,
    };
}

/** Returns the PDF's cover page as a JPEG. */
export async function renderCoverImage(request: CoverRequest): Promise<Uint8Array> {
    const svg = compileSvg({ templateName: 'coverDocument.typ', data: createCover(request) });
    return sharp(Buffer.from(svg))
        .resize(COVER_SIZE_PIXELS)
        .flatten({ background: 'white' })
        .jpeg({ quality: COVER_JPEG_QUALITY })
        .toBuffer();
}
