import type { ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';
import * as v from 'valibot';

import { fetchResponse, type ApiClient } from '@/api/client';
import { ApiError, ConnectionError } from '@/api/errors';
import { sendRequest } from '@/api/sendRequest';
import type { SharedFile, UploadRequest } from '@/services/fileTransfer/fileTransfer';
import type { Services } from '@/services/services';

type FileServices = Pick<Services, 'apiUrl' | 'fileTransfer'>;

export type UploadPath = ClientPathsWithMethod<ApiClient, 'post'>;
export type UploadResult<Path extends UploadPath> = MethodResponse<ApiClient, 'post', Path>;

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Posts a picked document to `path`. It returns and throws as `unwrapResponse` does. */
export async function uploadFile<Path extends UploadPath>(
    { apiUrl, fileTransfer }: FileServices,
    path: Path,
    upload: Omit<UploadRequest, 'url' | 'headers'>,
): Promise<UploadResult<Path>> {
    const request = { ...upload, url: apiUrl + path };
    const { status, body } = await sendRequest(request, (headers) =>
        fileTransfer.uploadDocument({ ...request, headers }),
    );

    const json = v.safeParse(jsonSchema, body);
    if (status >= 300 || !json.success) throw new ApiError(status, json.output);
    return json.output as UploadResult<Path>;
}

/** Downloads `path` and opens the system share sheet for it. It throws as `unwrapResponse` does. */
export async function shareRemoteFile(
    { apiUrl, fileTransfer }: FileServices,
    path: string,
    file: Omit<SharedFile, 'chunks'>,
): Promise<void> {
    const response = await fetchResponse(new Request(apiUrl + path));
    await fileTransfer.shareFile({ ...file, chunks: readChunks(response) });
}

/** Throws `ConnectionError` if the body is interrupted, to distinguish that from a write error. */
async function* readChunks({ body, url }: Response): SharedFile['chunks'] {
    if (!body) return;

    const reader = body.getReader();
    try {
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            yield chunk.value;
        }
    } catch (error) {
        throw new ConnectionError(`Incomplete response body from url=${url}`, { cause: error });
    } finally {
        // Stops the download after a write error. It rejects if the stream has already failed.
        reader.cancel().catch(() => undefined);
    }
}
