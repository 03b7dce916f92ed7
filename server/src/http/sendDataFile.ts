import type { Response } from 'express';
import { ApiError } from './apiError.js';

/** Sends a stored file with the media type of its extension. */
export function sendDataFile(
    response: Response,
    filePath: string,
    downloadName?: string,
): Promise<void> {
    if (downloadName) response.attachment(downloadName);
    return new Promise((resolve, reject) => {
        response.sendFile(filePath, { dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) => {
            if (!error || error.code === 'ECONNABORTED') resolve();
            else if (error.code !== 'ENOENT') reject(error);
            else reject(new ApiError('not_found', 'The file does not exist'));
        });
    });
}
