import { onlineManager } from '@tanstack/react-query';

import {
    BODY_TIMEOUT_MS,
    configureApi,
    getApi,
    REQUEST_TIMEOUT_MS,
    unwrapResponse,
} from '@/api/client';
import { HEALTH_CHECK_INTERVAL_MS, monitorConnectivity } from '@/api/connectivity';
import { ConnectionError } from '@/api/errors';
import type { Account } from '@/api/generated/schema';
import { getSession, startSession } from '@/features/auth/stores/sessionStore';
import { createErrorResponse, createFakeApi, waitUntilAborted, type FakeApi } from '@test/fakeApi';
import { TEST_SESSION } from '@test/fixtures/account';
import { createTestServices } from '@test/testServices';

let api: FakeApi;
let stopMonitoring: () => void;

beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: true });
    const { apiUrl, network } = createTestServices();
    api = createFakeApi();
    configureApi(apiUrl);
    stopMonitoring = monitorConnectivity(network, apiUrl);
    startSession(TEST_SESSION);
});

afterEach(() => stopMonitoring());

function fetchAccount(signal?: AbortSignal): Promise<Account> {
    return unwrapResponse(getApi().GET('/account', { signal }));
}

it('sends the session token as a bearer token', async () => {
    await fetchAccount();

    const [request] = api.getRequests('get', '/account');
    expect(request?.headers.get('Authorization')).toBe(`Bearer ${TEST_SESSION.token}`);
});

it('throws the status and code of an error response', async () => {
    api.setHandler('get', '/account', () => createErrorResponse(404, 'not_found'));

    await expect(fetchAccount()).rejects.toMatchObject({ status: 404, code: 'not_found' });
});

it('keeps the current session when a request of an earlier session gets status 401', async () => {
    const nextSession = { token: 'next-token', userId: 'next-user' };
    api.setHandler('get', '/account', () => {
        startSession(nextSession);
        return new Response(null, { status: 401 });
    });

    await getApi().GET('/account');

    expect(getSession()).toEqual(nextSession);
});

it('throws ConnectionError after REQUEST_TIMEOUT_MS without a response', async () => {
    api.setHandler('get', '/account', waitUntilAborted);

    const outcome = fetchAccount().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toBeInstanceOf(ConnectionError);
});

it('throws ConnectionError after BODY_TIMEOUT_MS without the end of the body', async () => {
    api.setHandler('get', '/account', () => new Response(new ReadableStream()));

    const outcome = fetchAccount().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(BODY_TIMEOUT_MS);

    expect(await outcome).toBeInstanceOf(ConnectionError);
});

it('throws ConnectionError when the body is interrupted', async () => {
    const body = new ReadableStream({ pull: () => Promise.reject(new Error('ECONNRESET')) });
    api.setHandler('get', '/account', () => new Response(body));

    await expect(fetchAccount()).rejects.toBeInstanceOf(ConnectionError);
});

it.each([502, 503, 504])('goes offline when a proxy answers with status %i', async (status) => {
    api.setHandler('get', '/account', () => new Response('<h1>Gateway</h1>', { status }));

    await expect(fetchAccount()).rejects.toBeInstanceOf(ConnectionError);

    expect(onlineManager.isOnline()).toBe(false);
});

it('stays online when the API itself answers with status 502', async () => {
    api.setHandler('get', '/account', () => createErrorResponse(502, 'store_unavailable'));

    await expect(fetchAccount()).rejects.toMatchObject({ code: 'store_unavailable' });

    expect(onlineManager.isOnline()).toBe(true);
});

it('stays online when the caller aborts a request', async () => {
    api.setHandler('get', '/account', waitUntilAborted);

    await expect(fetchAccount(AbortSignal.abort())).rejects.toThrow();

    expect(onlineManager.isOnline()).toBe(true);
});

it('goes offline when the server is unreachable', async () => {
    api.setReachable(false);

    await expect(fetchAccount()).rejects.toBeInstanceOf(ConnectionError);

    expect(onlineManager.isOnline()).toBe(false);
});

it('returns online when a health check succeeds', async () => {
    api.setReachable(false);
    await expect(fetchAccount()).rejects.toThrow();

    api.setReachable(true);
    await jest.advanceTimersByTimeAsync(2 * HEALTH_CHECK_INTERVAL_MS);

    expect(onlineManager.isOnline()).toBe(true);
});
