import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { ArticleMetadata } from '../createArticle.js';
import { ExtractionError } from '../extractionError.js';
import { linearizeEquations } from './docxEquations.js';
import { omitPlaceholder } from './omitPlaceholder.js';

/** A larger part exceeds the heap limit of a worker, but only after half a minute. */
const MAX_TEXT_PART_BYTES = 50 * 1024 * 1024;
const TEXT_PART_PATTERN = /^word\/(?:document\d*|footnotes|endnotes)\.xml$/;

/** Covers what mammoth lacks: returns the archive with its equations as text, and its metadata. */
export function prepareArchive(bytes: Uint8Array): { buffer: Buffer; metadata: ArticleMetadata } {
    const parts = unzipSync(bytes);
    for (const [name, part] of Object.entries(parts)) {
        if (!TEXT_PART_PATTERN.test(name)) continue;
        if (part.length > MAX_TEXT_PART_BYTES) throw new ExtractionError('too_large');
        parts[name] = strToU8(linearizeEquations(strFromU8(part)));
    }
    return {
        buffer: Buffer.from(zipSync(parts, { level: 0 })),
        metadata: readMetadata(strFromU8(parts['docProps/core.xml'] ?? new Uint8Array())),
    };
}

function readMetadata(propertiesXml: string): ArticleMetadata {
    const properties = parseDocument(propertiesXml, { xmlMode: true });
    const getValue = (name: string): string =>
        DomUtils.textContent(DomUtils.getElementsByTagName(name, properties));
    return { author: omitPlaceholder(getValue('dc:creator')), language: getValue('dc:language') };
}
