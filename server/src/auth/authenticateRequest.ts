import type { Request } from 'express';
import { authenticateAssistant, isAssistantToken } from '../assistants/assistantTokens.js';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { findSessionUserId } from './sessions.js';

export interface Caller {
    userId: string;
    isAssistant: boolean;
}

export function readBearerToken(request: Request): string {
    return request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

export async function authenticateRequest(
    context: ServerContext,
    request: Request,
): Promise<Caller> {
    const token = readBearerToken(request);
    const isAssistant = isAssistantToken(token);
    const userId = isAssistant
        ? await authenticateAssistant(context, token)
        : await findSessionUserId(context.database, token);
    if (!userId) {
        throw new ApiError('unauthorized', 'The bearer token is missing, invalid or revoked', {
            'WWW-Authenticate': 'Bearer',
        });
    }
    return { userId, isAssistant };
}
