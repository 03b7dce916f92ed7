import createClient, { mergeHeaders, type Client } from 'openapi-fetch';

import { ApiError, ConnectionError } from '@/api/errors';
import type { paths } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';

/** Exceeds the 30 s that the server may spend fetching a feed within one request. */
export const REQUEST_TIMEOUT_MS = 45_000;
/** Covers the whole response, while `REQUEST_TIMEOUT_MS` ends with the headers. */
export const BODY_TIMEOUT_MS = 60_000;
const GATEWAY_STATUSES = [502, 503, 504];

export type ApiClient = Client<paths>;

interface ApiResult {
    data?: unknown;
    error?: unknown;
    response: Response;
}

let client: ApiClient | null = null;

export function configureApi(apiUrl: string): void {
    client = createClient<paths>({ baseUrl: apiUrl, fetch: fetchWithSession });
}

/** Returns the typed client, inside or outside React. It sends the current session's token. */
export function getApi(): ApiClient {
    if (!client) throw new Error('getApi was called before configureApi');
    return client;
}

/** Returns the body of a successful response, or throws `ApiError` or `ConnectionError`. */
export async function unwrapResponse<Result extends ApiResult>(
    request: Promise<Result>,
): Promise<Required<Result>['data']> {
    const { data, error, response } = await waitForBody(request);
    if (!response.ok) throw new ApiError(response.status, error);
    return data;
}

/** On Android, expo/fetch never settles the read of an interrupted body, even after an abort. */
async function waitForBody<Result>(request: Promise<Result>): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(
            () => reject(new Error(`Exceeded BODY_TIMEOUT_MS=${BODY_TIMEOUT_MS}`)),
            BODY_TIMEOUT_MS,
        );
    });

    try {
        return await Promise.race([request, timeout]);
    } catch (error) {
        if (error instanceof ConnectionError) throw error;
        throw new ConnectionError('Incomplete response body', { cause: error });
    } finally {
        clearTimeout(timer);
    }
}

/** Sends a request without the typed client. Returns its unread response, or throws `ApiError`. */
export async function fetchResponse(request: Request): Promise<Response> {
    const response = await fetchWithSession(request);
    if (!response.ok) throw new ApiError(response.status, await response.json().catch(() => null));
    return response;
}

function fetchWithSession(request: Request): Promise<Response> {
    return sendRequest(request, (headers) => fetchWithTimeout(request, headers));
}

/** A reverse proxy answers for a stopped server. The API's own errors are JSON. */
function isGatewayError({ status, headers }: Response): boolean {
    return GATEWAY_STATUSES.includes(status) && !headers.get('Content-Type')?.includes('json');
}

/** The timeout ends when the headers arrive, so a long download can finish. */
async function fetchWithTimeout(
    request: Request,
    headers: Record<string, string>,
): Promise<Response> {
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
    try {
        const response = await fetch(request, {
            headers: mergeHeaders(request.headers, headers),
            signal: AbortSignal.any([request.signal, timeoutController.signal]),
        });
        if (isGatewayError(response)) {
            throw new Error(`Gateway error with status=${response.status}`);
        }
        return response;
    } finally {
        clearTimeout(timer);
    }
}
