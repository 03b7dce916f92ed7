import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/generated/schema';

import { API_URL } from './addresses';

interface SentMail {
    subject: string;
    attachmentPaths: string[];
}

interface Newsletter {
    to: string;
    from: string;
    subject: string;
    html: string;
}

async function fetchOrThrow(request: Request): Promise<Response> {
    const response = await fetch(request);
    if (response.ok) return response;
    throw new Error(
        `Received status=${response.status} for url=${request.url}: ${await response.text()}`,
    );
}

function createAuthorizationHeaders(token: string): Record<string, string> {
    return { Authorization: `Bearer ${token}` };
}

/** Returns a client that throws on an error status. */
export function createApiClient(token?: string): Client<paths> {
    const headers = token ? createAuthorizationHeaders(token) : {};
    return createClient<paths>({ baseUrl: API_URL, headers, fetch: fetchOrThrow });
}

export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
    const { data } = await request;
    if (data === undefined) throw new Error('The response has no body');
    return data;
}

/** Returns the messages that the SMTP sink holds for `recipient`, newest first. */
export async function listSentMail(recipient: string): Promise<SentMail[]> {
    const response = await fetchOrThrow(new Request(`${API_URL}/dev/mail/${recipient}`));
    return response.json();
}

export async function readSignInCode(email: string): Promise<string> {
    const [mail] = await listSentMail(email);
    const code = mail?.subject.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`The SMTP sink holds no sign-in code for email=${email}`);
    return code;
}

export async function sendNewsletter(newsletter: Newsletter): Promise<void> {
    await fetchOrThrow(
        new Request(`${API_URL}/dev/newsletters`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify(newsletter),
        }),
    );
}

/** Calls a route of server/dev/fakes, which acts on the account of `token`. */
export function callControlRoute(method: string, path: string, token: string): Promise<Response> {
    const headers = createAuthorizationHeaders(token);
    return fetchOrThrow(new Request(`${API_URL}/dev${path}`, { method, headers }));
}
