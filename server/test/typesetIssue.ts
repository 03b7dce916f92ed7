import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { JSDOM } from 'jsdom';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { typesetEpub } from '../src/typesetting/epub/typesetEpub.js';
import type { IssueArticle, IssueContent } from '../src/typesetting/issueContent.js';
import { typesetPdf } from '../src/typesetting/pdf/typesetPdf.js';
import { createIssueArticle, createIssueContent } from './sampleIssue.js';
import { readPdf, type PdfFile, type PdfPage } from './typesetPdfReader.js';

/** The cover, the contents and the first divider. */
const FRONT_PAGE_COUNT = 3;

interface BuiltPdf extends PdfFile {
    path: string;
    articlePages: PdfPage[];
    fallbackErrors: string[];
}

interface EpubArchive {
    bytes: Buffer;
    files: Unzipped;
    /** Parses a file of the package directory; throws unless it is well-formed XML. */
    readXml: (name: string) => Document;
}

interface BuiltEpub extends EpubArchive {
    fileName: string;
    partFileNames: string[];
    parts: EpubArchive[];
}

/** Returns a directory that is removed when the current test ends. */
export async function createTemporaryDirectory(): Promise<string> {
    const directory = await mkdtemp(join(tmpdir(), 'inkfold-typesetting-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    return directory;
}

export async function buildPdf(content: IssueContent): Promise<BuiltPdf> {
    const outputDirectory = await createTemporaryDirectory();
    const { fileName, fallbackErrors } = await typesetPdf({ content, outputDirectory });
    const path = join(outputDirectory, fileName);
    const pdf = await readPdf(await readFile(path));
    return { ...pdf, path, articlePages: pdf.pages.slice(FRONT_PAGE_COUNT), fallbackErrors };
}

export function buildArticlePdf(article: Partial<IssueArticle>): Promise<BuiltPdf> {
    return buildPdf(createIssueContent([createIssueArticle(article)]));
}

export async function buildEpub(
    content: IssueContent,
    maxPartBytes = Infinity,
): Promise<BuiltEpub> {
    const outputDirectory = await createTemporaryDirectory();
    const result = await typesetEpub({ content, outputDirectory, maxPartBytes });
    const readArchive = async (fileName: string): Promise<EpubArchive> =>
        readEpub(await readFile(join(outputDirectory, fileName)));
    const parts = await Promise.all(result.partFileNames.map(readArchive));
    return { ...result, ...(await readArchive(result.fileName)), parts };
}

export function buildArticleEpub(article: Partial<IssueArticle>): Promise<BuiltEpub> {
    return buildEpub(createIssueContent([createIssueArticle(article)]));
}

export function readEpub(bytes: Uint8Array): EpubArchive {
    const files = unzipSync(bytes);
    function readXml(name: string): Document {
        const file = files[`EPUB/${name}`];
        if (!file) throw new Error(`The EPUB has no file with name=${name}`);
        return new JSDOM(strFromU8(file), { contentType: 'application/xml' }).window.document;
    }
    return { bytes: Buffer.from(bytes), files, readXml };
}

/** Returns the value of `attributeName` on each element that matches `selector`. */
export function listAttributes(
    document: Document,
    selector: string,
    attributeName: string,
): string[] {
    return [...document.querySelectorAll(selector)].map(
        (element) => element.getAttribute(attributeName) ?? '',
    );
}

/** Writes a JPEG of noise, about 200 kB in size, and returns its path. */
export async function writePhoto(fileName = 'photo.jpg'): Promise<string> {
    const path = join(await createTemporaryDirectory(), fileName);
    const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
    const create = { width: 800, height: 600, channels: 3, background: 'gray', noise } as const;
    await sharp({ create }).jpeg().toFile(path);
    return path;
}
