import type { ExtractionFailureCause } from './extractionTasks.js';

/** A refusal caused by the input, as opposed to a fault in the extractor. */
export class ExtractionError extends Error {
    readonly failureCause: ExtractionFailureCause;

    constructor(failureCause: ExtractionFailureCause, options?: ErrorOptions) {
        super(`Extraction failed with failureCause=${failureCause}`, options);
        this.failureCause = failureCause;
    }
}
