import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { strToU8, zipSync } from 'fflate';
import { readContentFile } from './sampleContent.js';

interface SampleFile {
    fileName: string;
    /** URL path on the sample site. */
    path: string;
    createBytes(): Uint8Array;
}

export const SAMPLE_FILES: SampleFile[] = [
    {
        fileName: 'A short guide to dry stone walls.pdf',
        path: '/files/dry-stone-walls.pdf',
        createBytes: compileSamplePdf,
    },
    {
        fileName: 'How to start a tool library.docx',
        path: '/files/tool-library.docx',
        createBytes: zipDocx,
    },
    {
        fileName: 'Notes from a week without a map.txt',
        path: '/files/walking-notes.txt',
        createBytes: () => readSourceBytes('walking-notes.txt'),
    },
];

function readSourceBytes(relativePath: string): Uint8Array {
    return strToU8(readContentFile(`files/${relativePath}`));
}

export function compileSamplePdf(): Uint8Array {
    return NodeCompiler.create().pdf({
        mainFileContent: readContentFile('files/dry-stone-walls.typ'),
    });
}

function zipDocx(): Uint8Array {
    return zipSync({
        '[Content_Types].xml': readSourceBytes('docx/content-types.xml'),
        '_rels/.rels': readSourceBytes('docx/package-relationships.xml'),
        'word/document.xml': readSourceBytes('docx/document.xml'),
        'word/styles.xml': readSourceBytes('docx/styles.xml'),
        'word/_rels/document.xml.rels': readSourceBytes('docx/document-relationships.xml'),
    });
}
