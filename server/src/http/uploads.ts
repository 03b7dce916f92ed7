import { mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { ServerConfig } from '../config/serverConfig.js';
import { getUploadDirectory, isSystemError } from '../storage/dataFiles.js';
import { BYTES_PER_MEGABYTE } from '../units.js';
import { ApiError } from './apiError.js';

export interface UploadedFile {
    /** A temporary file that is deleted after the request. Rename it to keep it. */
    path: string;
    name: string;
}

function convertUploadError(error: Error, maxMegabytes: number): Error {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        const limit = maxMegabytes < 1024 ? `${maxMegabytes} MB` : `${maxMegabytes / 1024} GB`;
        return new ApiError('file_too_large', `The file exceeds the limit of ${limit}`);
    }
    return isSystemError(error)
        ? error
        : new ApiError('invalid_request', `Invalid multipart body: ${error.message}`);
}

/** Streams the multipart field `file` to disk. */
export async function receiveUpload(
    config: ServerConfig,
    request: Request,
    response: Response,
    maxMegabytes: number,
): Promise<UploadedFile> {
    const uploadDirectory = getUploadDirectory(config);
    await mkdir(uploadDirectory, { recursive: true });
    const parseMultipart = multer({
        dest: uploadDirectory,
        defParamCharset: 'utf8',
        limits: { fileSize: maxMegabytes * BYTES_PER_MEGABYTE, files: 1, fields: 10 },
    }).single('file');

    await promisify(parseMultipart)(request, response).catch((error: Error) => {
        throw convertUploadError(error, maxMegabytes);
    });
    if (!request.file) {
        throw new ApiError('invalid_request', 'The multipart field "file" is missing');
    }
    return { path: request.file.path, name: request.file.originalname };
}
