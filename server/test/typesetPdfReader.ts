import { getDocument, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface PdfPage {
    /** With single spaces, and without the characters that mark line breaks. */
    text: string;
    /** In points. */
    width: number;
    height: number;
    /** The right edge of the rightmost text, in points. */
    maxTextX: number;
    fontNames: string[];
    missingGlyphCount: number;
    imageCount: number;
    linkUrls: string[];
    /** The 1-based page number of each internal link's target. */
    linkedPageNumbers: number[];
}

export interface PdfFile {
    pages: PdfPage[];
    text: string;
    bookmarks: { title: string; childTitles: string[] }[];
}

type PageReference = { num: number; gen: number };
type Destination = string | [PageReference];

export async function readPdf(bytes: Buffer): Promise<PdfFile> {
    const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;

    async function findPageNumber(destination: Destination): Promise<number> {
        const target =
            typeof destination === 'string'
                ? await document.getDestination(destination)
                : destination;
        return (await document.getPageIndex(target?.[0])) + 1;
    }

    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
        const page = await document.getPage(pageNumber);
        const links: { url?: string; dest?: Destination }[] = await page.getAnnotations();
        const destinations = links.flatMap(({ dest }) => (dest ? [dest] : []));
        const { width, height } = page.getViewport({ scale: 1 });
        pages.push({
            width,
            height,
            ...(await readText(page)),
            ...(await readOperators(page)),
            linkUrls: links.flatMap(({ url }) => url ?? []),
            linkedPageNumbers: await Promise.all(destinations.map(findPageNumber)),
        });
    }
    const bookmarks = (await document.getOutline()).map(({ title, items }) => ({
        title,
        childTitles: items.map((child) => child.title),
    }));
    await document.destroy();
    return { pages, text: pages.map(({ text }) => text).join(' '), bookmarks };
}

async function readText(page: PDFPageProxy): Promise<Pick<PdfPage, 'text' | 'maxTextX'>> {
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    return {
        text: text.replace(/[\u00AD\u200B]/g, '').replace(/\s+/g, ' '),
        maxTextX: Math.max(...items.map(({ transform, width }) => Number(transform[4]) + width)),
    };
}

async function readOperators(
    page: PDFPageProxy,
): Promise<Pick<PdfPage, 'fontNames' | 'missingGlyphCount' | 'imageCount'>> {
    const { fnArray, argsArray } = await page.getOperatorList();
    const listFirstArguments = <Value>(operator: number): Value[] =>
        argsArray.filter((_, index) => fnArray[index] === operator).map(([first]) => first);
    const glyphs = listFirstArguments<{ originalCharCode?: number }[]>(OPS.showText).flat();
    return {
        fontNames: listFirstArguments<string>(OPS.setFont).map(
            (id) => page.commonObjs.get(id).name,
        ),
        // Code 0 selects the .notdef glyph.
        missingGlyphCount: glyphs.filter(({ originalCharCode }) => originalCharCode === 0).length,
        imageCount: listFirstArguments(OPS.paintImageXObject).length,
    };
}
