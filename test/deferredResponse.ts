interface DeferredResponse {
    response: Promise<Response>;
    sendResponse: (response: Response) => void;
}

/** A fake API handler that returns `response` stays pending until `sendResponse` is called. */
export function createDeferredResponse(): DeferredResponse {
    let resolveResponse: DeferredResponse['sendResponse'];
    const response = new Promise<Response>((resolve) => (resolveResponse = resolve));

    return { response, sendResponse: (value) => resolveResponse(value) };
}
