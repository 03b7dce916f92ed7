import { defineRoute, type Route } from '../http/defineRoute.js';
import { readBearerToken } from './authenticateRequest.js';
import {
    appleSignInBodySchema,
    googleSignInBodySchema,
    nonceSchema,
    providerSignInSchema,
    requestCodeBodySchema,
    sessionSchema,
    verifyCodeBodySchema,
} from './authSchemas.js';
import { deleteSession } from './sessions.js';
import { signInWithApple, signInWithCode, signInWithGoogle } from './signIn.js';
import { sendSignInCode } from './signInCodes.js';
import { createNonce } from './signInNonces.js';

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
        ({ context, body }) => signInWithCode(context, body),
    ),
    defineRoute(
        {
            operationId: 'signInWithGoogle',
            summary: 'Exchange a Google ID token for a session',
            method: 'post',
            path: '/auth/google',
            access: 'public',
            body: googleSignInBodySchema,
            response: providerSignInSchema,
        },
        ({ context, body }) => signInWithGoogle(context, body),
    ),
    defineRoute(
        {
            operationId: 'createAppleNonce',
            summary: 'Create the single-use nonce for an Apple sign-in',
            method: 'post',
            path: '/auth/apple/nonce',
            access: 'public',
            response: nonceSchema,
        },
        async ({ context, request }) => ({ nonce: await createNonce(context, request.ip ?? '') }),
    ),
    defineRoute(
        {
            operationId: 'signInWithApple',
            summary: 'Exchange an Apple credential for a session',
            method: 'post',
            path: '/auth/apple',
            access: 'public',
            body: appleSignInBodySchema,
            response: providerSignInSchema,
        },
        ({ context, body }) => signInWithApple(context, body),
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
