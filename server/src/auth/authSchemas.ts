import { z } from 'zod';
import { timezoneSchema } from '../accounts/accountSchemas.js';

const MAX_CREDENTIAL_LENGTH = 8192;

/** Zod's default pattern refuses valid addresses, such as r&d@example.org. */
export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email({ pattern: z.regexes.html5Email }))
    .refine((email) => /@.+\./.test(email), 'must have a top-level domain');

const credentialSchema = z.string().min(1).max(MAX_CREDENTIAL_LENGTH);
/** A phone can report a zone that is newer than the server's time zone data. */
const phoneTimezoneSchema = timezoneSchema.catch('UTC');

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
    email: emailSchema,
    code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
    timezone: phoneTimezoneSchema,
    linkToken: credentialSchema
        .optional()
        .describe('From a provider sign-in; its identity joins the account of this address'),
});

export const googleSignInBodySchema = z.object({
    identityToken: credentialSchema,
    timezone: phoneTimezoneSchema,
});

export const nonceSchema = z.object({ nonce: z.uuid() }).meta({ id: 'SignInNonce' });

export const appleSignInBodySchema = z.object({
    ...googleSignInBodySchema.shape,
    ...nonceSchema.shape,
    authorizationCode: credentialSchema,
});

export const sessionSchema = z
    .object({ token: z.string(), userId: z.uuid() })
    .meta({ id: 'Session' });

export const providerSignInSchema = z
    .union([
        z.object({ status: z.literal('signed_in'), ...sessionSchema.shape }),
        z.object({
            status: z.literal('email_code_required'),
            email: z.string().nullable().describe('The address that the provider reported'),
            linkToken: z.string().describe('Pass it to verifySignInCode within an hour'),
        }),
    ])
    .meta({ id: 'ProviderSignIn' });

export type VerifyCodeBody = z.output<typeof verifyCodeBodySchema>;
export type GoogleSignInBody = z.output<typeof googleSignInBodySchema>;
export type AppleSignInBody = z.output<typeof appleSignInBodySchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ProviderSignIn = z.infer<typeof providerSignInSchema>;
