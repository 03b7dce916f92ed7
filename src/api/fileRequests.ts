import { onlineManager } from '@tanstack/react-query';
import type { ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';
import * as v from 'valibot';

import type { ApiClient } from '@/api/client';
import { ApiError, ConnectionError } from '@/api/errors';
import { getAuthorizationHeaders, sendRequest } from '@/api/sendRequest';
import type { DownloadRequest, UploadRequest } from '@/services/fileTransfer/fileTransfer';
import type { Services } from '@/services/services';

type FileServices = Pick<Services, 'apiUrl' | 'fileTransfer'>;

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Posts a picked document to `path`. It returns and throws as `unwrapResponse` does. */
export async function uploadFile<Path extends ClientPathsWithMethod<ApiClient, 'post'>>(
    { apiUrl, fileTransfer }: FileServices,
    path: Path,
    upload: Omit<UploadRequest, 'url' | 'headers'>,
): Promise<MethodResponse<ApiClient, 'post', Path>> {
    const request = { ...upload, url: apiUrl + path };
    const { status, body } = await sendRequest(request, (headers) =>
        fileTransfer.uploadDocument({ ...request, headers }),
    );

    const json = v.safeParse(jsonSchema, body);
    if (status >= 300 || !json.success) throw new ApiError(status, json.output);
    return json.output as MethodResponse<ApiClient, 'post', Path>;
}

/** Downloads `path` with the session's token and opens the system share sheet for the file. */
export async function shareRemoteFile(
    { apiUrl, fileTransfer }: FileServices,
    path: string,
    file: Omit<DownloadRequest, 'url' | 'headers'>,
): Promise<void> {
    const url = apiUrl + path;
    if (!onlineManager.isOnline()) throw new ConnectionError(url);

    await fileTransfer.downloadAndShareFile({ ...file, url, headers: getAuthorizationHeaders() });
}
