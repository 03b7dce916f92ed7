import { rm } from 'node:fs/promises';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { authenticateRequest, type Caller } from '../auth/authenticateRequest.js';
import type { ServerContext } from '../serverContext.js';
import { requireEntitlement } from '../subscriptions/entitlement.js';
import { ApiError } from './apiError.js';
import { receiveJsonBody } from './jsonBody.js';
import { receiveUpload, type UploadedFile } from './uploads.js';

/** `user` accepts session tokens; `assistant` accepts assistant tokens too. */
type Access = 'public' | 'user' | 'assistant';

/** What a route declares. It drives validation, the handler's types and the OpenAPI document. */
interface RouteContract {
    operationId: string;
    summary: string;
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** In OpenAPI syntax: `/items/{id}`. */
    path: string;
    access: Access;
    requiresSubscription?: true;
    params?: z.ZodObject;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** Accepts the multipart field `file` in place of a JSON body. */
    maxUploadMegabytes?: number;
    /** The JSON response, which omits undeclared fields. Without one, the status is 204. */
    response?: z.ZodType;
    /** Set in place of `response` if the handler writes the response itself. */
    responseMediaType?: string;
    /** The first is the default; the handler sets any other with `response.status`. */
    successStatuses?: readonly [number, ...number[]];
}

type HandlerInput<Contract extends RouteContract> = {
    context: ServerContext;
    request: Request;
    response: Response;
    params: z.output<Contract['params']>;
    query: z.output<Contract['query']>;
    body: z.output<Contract['body']>;
    file: Contract['maxUploadMegabytes'] extends number ? UploadedFile : undefined;
} & (Contract['access'] extends 'public' ? unknown : Caller);

type HandlerResult<Contract extends RouteContract> = Contract['response'] extends z.ZodType
    ? Promise<z.input<Contract['response']>>
    : Promise<void>;

export interface Route extends RouteContract {
    successStatuses: readonly [number, ...number[]];
    handleRequest: (context: ServerContext, request: Request, response: Response) => Promise<void>;
}

function parseInput(location: string, schema: z.ZodType, value: unknown): unknown {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const problems = result.error.issues.map(
        (issue) => `${[location, ...issue.path].join('.')}: ${issue.message}`,
    );
    throw new ApiError('invalid_request', problems.slice(0, 10).join('; '));
}

async function authorizeRequest(
    context: ServerContext,
    contract: RouteContract,
    request: Request,
): Promise<Caller | undefined> {
    if (contract.access === 'public') return undefined;
    const caller = await authenticateRequest(context, request);
    if (caller.isAssistant && contract.access !== 'assistant') {
        throw new ApiError(
            'forbidden',
            `An assistant token cannot call operationId=${contract.operationId}`,
        );
    }
    if (caller.isAssistant || contract.requiresSubscription) {
        await requireEntitlement(context.database, caller.userId);
    }
    return caller;
}

export function defineRoute<const Contract extends RouteContract>(
    contract: Contract,
    handleInput: (input: HandlerInput<Contract>) => HandlerResult<Contract>,
): Route {
    const hasContent = contract.response ?? contract.responseMediaType;
    const successStatuses = contract.successStatuses ?? [hasContent ? 200 : 204];

    async function handleRequest(
        context: ServerContext,
        request: Request,
        response: Response,
    ): Promise<void> {
        // A phone's HTTP cache would keep the response on disk after sign-out.
        response.set('Cache-Control', 'no-store');
        const caller = await authorizeRequest(context, contract, request);
        const params = contract.params && parseInput('path', contract.params, request.params);
        const query = contract.query && parseInput('query', contract.query, request.query);
        const body =
            contract.body &&
            parseInput('body', contract.body, await receiveJsonBody(request, response));
        const file = contract.maxUploadMegabytes
            ? await receiveUpload(context.config, request, response, contract.maxUploadMegabytes)
            : undefined;
        // TypeScript cannot relate the values parsed above to the conditional types of `Contract`.
        const input = {
            context,
            request,
            response,
            params,
            query,
            body,
            file,
            ...caller,
        } as HandlerInput<Contract>;

        try {
            response.status(successStatuses[0]);
            const result = await handleInput(input);
            if (contract.response) response.json(contract.response.parse(result));
            else if (!contract.responseMediaType) response.end();
        } finally {
            if (file) await rm(file.path, { force: true });
        }
    }

    return { ...contract, successStatuses, handleRequest };
}
