import type { DocumentFormat, ExtractedArticle } from '../extractionTasks.js';

/** Imports only the library that `format` needs. */
export async function extractDocument(
    bytes: Uint8Array,
    format: DocumentFormat,
): Promise<ExtractedArticle> {
    switch (format) {
        case 'pdf':
            return (await import('../pdf/extractPdf.js')).extractPdf(bytes);
        case 'docx':
            return (await import('./extractDocx.js')).extractDocx(bytes);
        case 'text':
            return (await import('./extractText.js')).extractText(bytes);
    }
}
