import { z } from 'zod';
import { createListSchema } from '../config/environment.js';
import { emailSchema } from './authSchemas.js';
import type { GoogleIdentityProvider } from './identityProvider.js';
import { createClaimsVerifier, getEmailDomain } from './identityTokens.js';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

export const googleSignInVariablesSchema = z.object({
    GOOGLE_SIGN_IN_CLIENT_IDS: createListSchema(z.string().min(1)),
    GOOGLE_SIGN_IN_JWKS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
});

const claimsSchema = z.object({
    sub: z.string(),
    email: emailSchema,
    email_verified: z.literal(true),
    /** The hosted domain of a Google Workspace account. */
    hd: z.string().optional(),
});

export function createGoogleIdentityProvider(
    variables: z.output<typeof googleSignInVariablesSchema>,
): GoogleIdentityProvider {
    const verifyClaims = createClaimsVerifier({
        jwksUrl: variables.GOOGLE_SIGN_IN_JWKS_URL,
        issuer: GOOGLE_ISSUERS,
        audience: variables.GOOGLE_SIGN_IN_CLIENT_IDS,
        claimsSchema,
    });
    return {
        verifyToken: async (identityToken) => {
            const { sub, email, hd } = await verifyClaims(identityToken);
            const isGmailAddress = GMAIL_DOMAINS.includes(getEmailDomain(email));
            return { subject: sub, email, isEmailAuthoritative: isGmailAddress || Boolean(hd) };
        },
    };
}
