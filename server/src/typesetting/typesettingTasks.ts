import type { IssueContent } from './issueContent.js';

export interface TypesetRequest {
    content: IssueContent;
    /** An existing directory that receives the output files. */
    outputDirectory: string;
}

export interface TypesetEpubRequest extends TypesetRequest {
    /** Maximum size of one mailed EPUB file, before transfer encoding. */
    maxPartBytes: number;
}

export interface TypesetEpubResult {
    /** Name of the complete EPUB in `outputDirectory`. */
    fileName: string;
    /** Names of the files to mail, in order; `[fileName]` if that is within `maxPartBytes`. */
    partFileNames: string[];
    /** The cover of the complete issue, as a JPEG. */
    coverBytes: Uint8Array;
}

export interface TypesetPdfResult {
    /** Name of the PDF in `outputDirectory`. */
    fileName: string;
    /** The error of each article that was set in a simpler form instead, for the log. */
    fallbackErrors: string[];
}

/** The functions that the typesetting worker process exposes. File names suit attachments. */
export interface TypesettingTasks {
    typesetEpub: (request: TypesetEpubRequest) => Promise<TypesetEpubResult>;
    typesetPdf: (request: TypesetRequest) => Promise<TypesetPdfResult>;
    /** Returns the one-page EPUB that checks a new mail-in device. */
    typesetTestPage: () => Promise<Uint8Array>;
}
