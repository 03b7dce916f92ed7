import type { ErrorRequestHandler } from 'express';
import createHttpError from 'http-errors';
import type { Logger } from 'pino';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from './apiError.js';

function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    // Express and its body parser report a malformed request with these two types.
    if (error instanceof URIError || (createHttpError.isHttpError(error) && error.expose)) {
        return new ApiError('invalid_request', error.message);
    }
    return new ApiError('internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        const { code, message, headers } = convertToApiError(error);
        if (code === 'internal_error') {
            logger.error({ error, method: request.method, path: request.path }, 'Request failed');
        }
        if (response.headersSent) {
            response.destroy();
            return;
        }
        response
            .status(HTTP_STATUS_BY_ERROR_CODE[code])
            .set(headers)
            .type('json')
            .json({ code, message });
    };
}
