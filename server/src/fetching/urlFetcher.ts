import { CookieJar } from 'tough-cookie';
import { fetch, type Headers, type RequestInit, type Response } from 'undici';
import type { ServerConfig } from '../config/serverConfig.js';
import { parseWebUrl } from '../items/parseLink.js';
import { BYTES_PER_MEGABYTE, MS_PER_SECOND } from '../units.js';
import { classifyErrorStatus, convertToFetchError, FetchError } from './fetchError.js';
import { createGuardedAgent } from './guardedAgent.js';

export const MAX_BODY_MEGABYTES = 20;
const MAX_BODY_BYTES = MAX_BODY_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_REDIRECT_COUNT = 10;
export const TIMEOUT_SECONDS = 30;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const PERMANENT_REDIRECT_STATUSES = [301, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];

export interface FetchedResource {
    /** 2xx, or 304 for a conditional request. */
    status: number;
    /** The URL after redirects. */
    url: string;
    /** Whether there was a redirect and every redirect was permanent. */
    hasMovedPermanently: boolean;
    headers: Pick<Headers, 'get'>;
    bytes: Buffer;
}

/** The one client for URLs that users supply. It rejects only with a `FetchError`. */
export type UrlFetcher = (
    url: string,
    headers?: Record<string, string>,
    /** Makes the request a POST with this body. */
    form?: URLSearchParams,
) => Promise<FetchedResource>;

type RequestOptions = RequestInit & { headers: Record<string, string> };

async function readBody(response: Response): Promise<Buffer> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
        byteCount += chunk.length;
        if (byteCount > MAX_BODY_BYTES) {
            throw new FetchError(
                'too_large',
                `Response body exceeds maxBytes=${MAX_BODY_BYTES} for url=${response.url}`,
            );
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}

async function rejectErrorStatus({ status, headers, body, url }: Response): Promise<void> {
    if (status < 300 || status === 304) return;
    await body?.cancel();
    throw new FetchError(classifyErrorStatus(status), `Received status=${status} for url=${url}`, {
        status,
        retryAfter: headers.get('retry-after'),
    });
}

function resolveRedirect(location: string, baseUrl: string): string {
    // Header values arrive as Latin-1, and servers write unescaped locations in UTF-8.
    const url = parseWebUrl(Buffer.from(location, 'latin1').toString(), baseUrl);
    if (!url) {
        throw new FetchError(
            'blocked',
            `Unsupported redirect location=${location} from url=${baseUrl}`,
        );
    }
    return url;
}

async function fetchWithCookies(
    url: string,
    options: RequestOptions,
    cookieJar: CookieJar,
): Promise<Response> {
    const cookie = await cookieJar.getCookieString(url);
    const headers = { ...options.headers, ...(cookie && { cookie }) };
    const response = await fetch(url, { ...options, headers, redirect: 'manual' });
    for (const setCookie of response.headers.getSetCookie()) {
        await cookieJar.setCookie(setCookie, url, { ignoreError: true });
    }
    return response;
}

async function fetchFollowingRedirects(
    initialUrl: string,
    initialOptions: RequestOptions,
): Promise<FetchedResource> {
    // Some publishers redirect until a request returns their cookie.
    const cookieJar = new CookieJar();
    const redirectStatuses: number[] = [];
    let url = initialUrl;
    let options = initialOptions;
    while (redirectStatuses.length <= MAX_REDIRECT_COUNT) {
        const response = await fetchWithCookies(url, options, cookieJar);
        const { status, headers } = response;
        const location = headers.get('location');
        if (location === null || !REDIRECT_STATUSES.includes(status)) {
            await rejectErrorStatus(response);
            const hasMovedPermanently =
                redirectStatuses.length > 0 &&
                redirectStatuses.every((code) => PERMANENT_REDIRECT_STATUSES.includes(code));
            return { status, url, hasMovedPermanently, headers, bytes: await readBody(response) };
        }
        await response.body?.cancel();
        redirectStatuses.push(status);
        url = resolveRedirect(location, url);
        if (!METHOD_PRESERVING_STATUSES.includes(status)) {
            options = { ...options, method: 'GET', body: null };
        }
    }
    throw new FetchError(
        'too_many_redirects',
        `More than ${MAX_REDIRECT_COUNT} redirects for url=${initialUrl}`,
    );
}

export function createUrlFetcher(
    config: Pick<ServerConfig, 'fetchAllowedCidrs' | 'publicUrl'>,
    timeoutMs = TIMEOUT_SECONDS * MS_PER_SECOND,
): UrlFetcher {
    const dispatcher = createGuardedAgent(config.fetchAllowedCidrs);
    const userAgent = `Mozilla/5.0 (compatible; Inkfold/1.0; +${config.publicUrl})`;
    return (url, headers, form) =>
        fetchFollowingRedirects(url, {
            dispatcher,
            method: form ? 'POST' : 'GET',
            body: form,
            headers: { 'user-agent': userAgent, ...headers },
            signal: AbortSignal.timeout(timeoutMs),
        }).catch((error: Error) => {
            throw convertToFetchError(error, url);
        });
}
