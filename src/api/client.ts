import createClient, { mergeHeaders, type Client } from 'openapi-fetch';

import { ApiError } from '@/api/errors';
import type { paths } from '@/api/generated/schema';
import { sendRequest } from '@/api/sendRequest';

/** Exceeds the 30 s that the server may spend fetching a feed within one request. */
export const REQUEST_TIMEOUT_MS = 45_000;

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

/** Returns the body of a successful response, or throws `ApiError`. */
export async function unwrapResponse<Result extends ApiResult>(
    request: Promise<Result>,
): Promise<Required<Result>['data']> {
    const { data, error, response } = await request;
    if (!response.ok) throw new ApiError(response.status, error);
    return data;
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

/** The timeout ends when the headers arrive, so a long download can finish. */
async function fetchWithTimeout(
    request: Request,
    headers: Record<string, string>,
): Promise<Response> {
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
    try {
        return await fetch(request, {
            headers: mergeHeaders(request.headers, headers),
            signal: AbortSignal.any([request.signal, timeoutController.signal]),
        });
    } finally {
        clearTimeout(timer);
    }
}
