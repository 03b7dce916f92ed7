import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import {
    createDocument,
    type ZodOpenApiContentObject,
    type ZodOpenApiOperationObject,
    type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { HTTP_STATUS_BY_ERROR_CODE } from './apiError.js';
import type { Route } from './defineRoute.js';

const binarySchema = z.string().meta({ format: 'binary' });

const errorBodySchema = z
    .object({
        code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
        message: z.string(),
    })
    .meta({ id: 'ErrorBody' });

const ERROR_RESPONSE = {
    id: 'Error',
    description: 'Error',
    content: { 'application/json': { schema: errorBodySchema } },
};

const SECURITY_BY_ACCESS: Record<Route['access'], ZodOpenApiOperationObject['security']> = {
    public: [],
    user: [{ sessionToken: [] }],
    assistant: [{ sessionToken: [] }, { assistantToken: [] }],
};

function describeRequestContent(route: Route): ZodOpenApiContentObject | undefined {
    if (route.maxUploadMegabytes) {
        return { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } };
    }
    return route.body && { 'application/json': { schema: route.body } };
}

function describeResponseContent(route: Route): ZodOpenApiContentObject | undefined {
    if (route.responseMediaType) return { [route.responseMediaType]: { schema: binarySchema } };
    return route.response && { 'application/json': { schema: route.response } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
    const requestContent = describeRequestContent(route);
    const successResponses = route.successStatuses.map(
        (status) =>
            [
                status,
                { description: STATUS_CODES[status], content: describeResponseContent(route) },
            ] as const,
    );
    return {
        operationId: route.operationId,
        summary: route.summary,
        security: SECURITY_BY_ACCESS[route.access],
        requestParams: {
            ...(route.params && { path: route.params }),
            ...(route.query && { query: route.query }),
        },
        requestBody: requestContent && { required: true, content: requestContent },
        responses: {
            ...Object.fromEntries(successResponses),
            default: ERROR_RESPONSE,
        },
    };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
    const paths: ZodOpenApiPathsObject = {};
    for (const route of routes) {
        paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
    }
    return createDocument({
        openapi: '3.1.0',
        info: { title: 'Inkfold API', version: '1.1.0' },
        paths,
        components: {
            securitySchemes: {
                sessionToken: { type: 'http', scheme: 'bearer' },
                assistantToken: { type: 'http', scheme: 'bearer' },
            },
        },
    });
}
