import { findOrCreateUser } from '../accounts/accountQueries.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { readBearerToken } from './authenticateRequest.js';
import { requestCodeBodySchema, sessionSchema, verifyCodeBodySchema } from './authSchemas.js';
import { createSession, deleteSession } from './sessions.js';
import { consumeSignInCode, sendSignInCode } from './signInCodes.js';

export const authRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'requestSignInCode',
            summary: 'Mail a six-digit sign-in code',
            method: 'post',
            path: '/auth/email/code',
            access: 'public',
            body: requestCodeBodySchema,
        },
        ({ context, body, request }) => sendSignInCode(context, body.email, request.ip ?? ''),
    ),
    defineRoute(
        {
            operationId: 'verifySignInCode',
            summary: 'Exchange a sign-in code for a session; the first sign-in creates the account',
            method: 'post',
            path: '/auth/email/verify',
            access: 'public',
            body: verifyCodeBodySchema,
            response: sessionSchema,
        },
        async ({ context, body: { email, code, timezone } }) => {
            await consumeSignInCode(context, email, code);
            const user = await findOrCreateUser(
                context.database,
                { email, timezone, authProvider: 'email' },
                context.config.mailDomain,
            );
            return createSession(context.database, user.id);
        },
    ),
    defineRoute(
        {
            operationId: 'signOut',
            summary: 'End the current session',
            method: 'delete',
            path: '/auth/session',
            access: 'user',
        },
        ({ context, request }) => deleteSession(context.database, readBearerToken(request)),
    ),
];
