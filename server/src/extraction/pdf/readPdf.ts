import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
    getDocument,
    Util,
    VerbosityLevel,
    type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { z } from 'zod';
import { sanitizeText } from '../../articles/safeValues.js';
import { ExtractionError } from '../extractionError.js';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
/** Superscripts and subscripts stay within this many font sizes of the baseline. */
const MAX_BASELINE_SHIFT_EM = 0.6;
const MIN_WORD_GAP_EM = 0.2;

const optionalText = z.string().nullable().catch(null);
const infoSchema = z.object({ Title: optionalText, Author: optionalText, Language: optionalText });

/** A run or a whole line of text. Positions are in points from the page's top left corner. */
export interface PdfLine {
    text: string;
    left: number;
    right: number;
    baseline: number;
    fontSize: number;
    fontName: string;
}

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
    const runs = items.flatMap((item): PdfLine[] => {
        if (!('str' in item) || item.str === '') return [];
        const matrix = Util.transform(viewport.transform, item.transform) as number[];
        const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = matrix;
        // Rotated text is a watermark, a margin stamp or an axis label.
        if (Math.abs(skewY) > Math.abs(scaleX) / 4) return [];
        const { str: text, width, fontName } = item;
        return [
            {
                text,
                left,
                right: left + width,
                baseline,
                fontSize: Math.round(Math.abs(scaleY) * 2) / 2,
                fontName,
            },
        ];
    });
    const lines = groupByBaseline(runs).map(mergeRuns);
    return { height: viewport.height, lines: lines.filter(({ text }) => text !== '') };
}

function groupByBaseline(runs: PdfLine[]): PdfLine[][] {
    const groups: PdfLine[][] = [];
    for (const run of runs) {
        const group = groups.at(-1);
        if (group?.[0] && sharesBaseline(group[0], run)) group.push(run);
        else groups.push([run]);
    }
    return groups;
}

function sharesBaseline(first: PdfLine, second: PdfLine): boolean {
    const fontSize = Math.max(first.fontSize, second.fontSize);
    return Math.abs(first.baseline - second.baseline) <= fontSize * MAX_BASELINE_SHIFT_EM;
}

/** The line takes its font and baseline from its longest run. */
function mergeRuns(runs: PdfLine[]): PdfLine {
    const longestRun = runs.reduce((longest, run) =>
        run.text.length > longest.text.length ? run : longest,
    );
    const texts = runs.map((run, index) => {
        const gap = run.left - (runs[index - 1]?.right ?? run.left);
        return gap > run.fontSize * MIN_WORD_GAP_EM ? ` ${run.text}` : run.text;
    });
    return {
        ...longestRun,
        text: sanitizeText(texts.join('')).replace(/\s+/g, ' ').trim(),
        left: Math.min(...runs.map(({ left }) => left)),
        right: Math.max(...runs.map(({ right }) => right)),
    };
}
