import { ElementLimitError, NestingLimitError } from '../articles/htmlNodes.js';
import { ExtractionError } from './extractionError.js';
import type { ExtractionResult, ExtractionTasks } from './extractionTasks.js';

/** Each task imports its libraries on first use, so that a new worker process starts quickly. */
export const extractors: ExtractionTasks = {
    async extractPage(page) {
        const { extractPage } = await import('./pages/extractPage.js');
        return captureFailure(extractPage(page));
    },
    async extractFragment(fragment) {
        const { extractFragment } = await import('./html/extractFragment.js');
        return captureFailure(extractFragment(fragment));
    },
    async detectDocumentFormat(bytes) {
        const { detectDocumentFormat } = await import('./documents/detectDocumentFormat.js');
        return captureFailure(detectDocumentFormat(bytes));
    },
    async extractDocument({ bytes, format }) {
        const { extractDocument } = await import('./documents/extractDocument.js');
        return captureFailure(extractDocument(bytes, format));
    },
    async splitMail(rawMessage) {
        const { splitMail } = await import('./mail/extractMail.js');
        return splitMail(rawMessage);
    },
    async extractMail(rawMessage) {
        const { extractMail } = await import('./mail/extractMail.js');
        return captureFailure(extractMail(rawMessage));
    },
    async parseFeed(page) {
        const { parseFeed } = await import('./feeds/parseFeed.js');
        return parseFeed(page);
    },
    async convertImage(image) {
        const { convertImage } = await import('./convertImage.js');
        return convertImage(image);
    },
};

/** Returns a refusal as a value, because an error loses its class between processes. */
async function captureFailure<Value>(task: Promise<Value>): Promise<ExtractionResult<Value>> {
    try {
        return { ok: true, value: await task };
    } catch (error) {
        if (error instanceof ExtractionError) return { ok: false, cause: error.failureCause };
        if (error instanceof NestingLimitError) return { ok: false, cause: 'too_deeply_nested' };
        if (error instanceof ElementLimitError) return { ok: false, cause: 'too_large' };
        throw error;
    }
}
