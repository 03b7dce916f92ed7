import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { ArticleMetadata } from '../createArticle.js';
import { linearizeEquations } from './docxEquations.js';
import { omitPlaceholder } from './omitPlaceholder.js';

const TEXT_PART_PATTERN = /^word\/(?:document\d*|footnotes|endnotes)\.xml$/;

/** Covers what mammoth lacks: returns the archive with its equations as text, and its metadata. */
export function prepareArchive(bytes: Uint8Array): { buffer: Buffer; metadata: ArticleMetadata } {
    const parts = unzipSync(bytes);
    for (const [name, part] of Object.entries(parts)) {
        if (TEXT_PART_PATTERN.test(name)) {
            parts[name] = strToU8(linearizeEquations(strFromU8(part)));
        }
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
