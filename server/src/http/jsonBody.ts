import { promisify } from 'node:util';
import { json, type Request, type Response } from 'express';
import type { HttpError } from 'http-errors';
import { BYTES_PER_MEGABYTE } from '../units.js';
import { ApiError } from './apiError.js';

const MAX_BODY_MEGABYTES = 1;

// Any media type is parsed: an ignored body would silently give each optional field its default.
const parseJson = promisify(
    json({ limit: MAX_BODY_MEGABYTES * BYTES_PER_MEGABYTE, type: () => true }),
);

/** Returns an empty object for a request without a body. */
export async function receiveJsonBody(request: Request, response: Response): Promise<unknown> {
    await parseJson(request, response).catch((error: HttpError) => {
        if (error.status !== 413) throw error;
        throw new ApiError(
            'request_too_large',
            `The body exceeds the limit of ${MAX_BODY_MEGABYTES} MB`,
        );
    });
    return request.body ?? {};
}
