import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { baseUrlSchema, parseEnvironment, type Environment } from '../config/environment.js';
import { EXTERNAL_SERVICE_TIMEOUT_MS } from '../externalServices.js';
import { DeviceError, type DeviceFailureCause } from './deviceError.js';
import type { TabletClient, TabletDocument } from './tabletClient.js';

const UPLOAD_TIMEOUT_MS = 180_000;
/** The API is unofficial, and the status of a refused pairing code is not documented. */
const REFUSED_CODE_STATUSES = [400, 401, 403];

const remarkableVariablesSchema = z.object({
    REMARKABLE_AUTH_URL: baseUrlSchema.default('https://webapp-prod.cloud.remarkable.engineering'),
    REMARKABLE_UPLOAD_URL: baseUrlSchema.default('https://internal.cloud.remarkable.com'),
});

interface CloudRequest {
    token: string;
    headers?: Record<string, string>;
    body?: BodyInit;
    timeoutMs?: number;
}

interface CloudResponse extends Pick<Response, 'ok' | 'status' | 'url'> {
    text: string;
}

async function postToCloud(
    url: string,
    { token, headers, body, timeoutMs = EXTERNAL_SERVICE_TIMEOUT_MS }: CloudRequest,
): Promise<CloudResponse> {
    try {
        const response = await fetch(url, {
            method: 'POST',
            headers: { Authorization: `Bearer ${token}`, ...headers },
            body,
            signal: AbortSignal.timeout(timeoutMs),
        });
        return { ok: response.ok, status: response.status, url, text: await response.text() };
    } catch (error) {
        throw new DeviceError('tablet_unavailable', `No response from url=${url}`, {
            cause: error,
        });
    }
}

function requireSuccess(
    { ok, status, url }: CloudResponse,
    causeByStatus: Record<number, DeviceFailureCause> = {},
): void {
    if (ok) return;
    throw new DeviceError(
        causeByStatus[status] ?? 'tablet_unavailable',
        `Unexpected status=${status} from url=${url}`,
    );
}

async function requestDeviceToken(authUrl: string, code: string): Promise<string | null> {
    const response = await postToCloud(`${authUrl}/token/json/2/device/new`, {
        token: '',
        headers: { 'Content-Type': 'application/json' },
        // The service accepts only its own fixed device descriptions.
        body: JSON.stringify({ code, deviceDesc: 'browser-chrome', deviceID: randomUUID() }),
    });
    if (REFUSED_CODE_STATUSES.includes(response.status)) return null;
    requireSuccess(response);
    return response.text;
}

async function requestUserToken(authUrl: string, deviceToken: string): Promise<string> {
    const response = await postToCloud(`${authUrl}/token/json/2/user/new`, { token: deviceToken });
    requireSuccess(response, { 401: 'link_revoked' });
    return response.text;
}

async function uploadDocument(
    uploadUrl: string,
    userToken: string,
    { title, bytes }: TabletDocument,
): Promise<void> {
    const response = await postToCloud(`${uploadUrl}/doc/v2/files`, {
        token: userToken,
        headers: {
            'Content-Type': 'application/pdf',
            'rm-source': 'RoR-Browser',
            'rm-meta': Buffer.from(JSON.stringify({ file_name: title })).toString('base64'),
        },
        body: bytes,
        timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    requireSuccess(response, { 413: 'too_large' });
}

export function createRemarkableClient(environment: Environment): TabletClient {
    const { REMARKABLE_AUTH_URL: authUrl, REMARKABLE_UPLOAD_URL: uploadUrl } = parseEnvironment(
        remarkableVariablesSchema,
        environment,
    );
    return {
        pairDevice: (code) => requestDeviceToken(authUrl, code),
        uploadPdf: async (deviceToken, document) =>
            uploadDocument(uploadUrl, await requestUserToken(authUrl, deviceToken), document),
        unpairDevice: async (token) => {
            requireSuccess(await postToCloud(`${authUrl}/token/json/3/device/delete`, { token }));
        },
    };
}
