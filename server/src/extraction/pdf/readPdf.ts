import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
    getDocument,
    Util,
    VerbosityLevel,
    type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { z } from 'zod';
import { ExtractionError } from '../extractionError.js';
import { buildLines, type PdfLine, type PdfRun } from './buildLines.js';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const optionalText = z.string().nullable().catch(null);
const infoSchema = z.object({ Title: optionalText, Author: optionalText, Language: optionalText });

export interface PdfPage {
    height: number;
    /** In drawing order, which producers keep equal to reading order, also across columns. */
    lines: PdfLine[];
}

interface PdfContent {
    info: z.infer<typeof infoSchema>;
    pages: PdfPage[];
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
    const loadingTask = getDocument({
        // PDF.js detaches the array that it receives.
        data: new Uint8Array(bytes),
        // CJK text in fonts that are not embedded needs the character maps.
        cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
        isEvalSupported: false,
        verbosity: VerbosityLevel.ERRORS,
    });
    try {
        const document = await loadingTask.promise;
        const pages: PdfPage[] = [];
        for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
            pages.push(await readPage(await document.getPage(pageNumber)));
        }
        return { info: infoSchema.parse((await document.getMetadata()).info), pages };
    } catch (error) {
        const isEncrypted = error instanceof Error && error.name === 'PasswordException';
        throw new ExtractionError(isEncrypted ? 'encrypted' : 'damaged', { cause: error });
    } finally {
        await loadingTask.destroy();
    }
}

async function readPage(page: PDFPageProxy): Promise<PdfPage> {
    const viewport = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    page.cleanup();
    const runs = items.flatMap((item): PdfRun[] => {
        if (!('str' in item) || item.str === '') return [];
        const matrix = Util.transform(viewport.transform, item.transform) as number[];
        const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = matrix;
        // Rotated text is a watermark, a margin stamp or an axis label.
        if (Math.abs(skewY) > Math.abs(scaleX) / 4) return [];
        // Rounded to half points, so that the lines of a paragraph compare as equal.
        const fontSize = Math.round(Math.abs(scaleY) * 2) / 2;
        const { str: text, width, fontName } = item;
        return [{ text, left, right: left + width, baseline, fontSize, fontName }];
    });
    return { height: viewport.height, lines: buildLines(runs) };
}
