import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { z } from 'zod';
import { ApiError } from '../http/apiError.js';

/** The token causes these errors; a failure to load the keys causes any other. */
const TOKEN_ERROR_TYPES = [
    errors.JWSInvalid,
    errors.JWTInvalid,
    errors.JOSEAlgNotAllowed,
    errors.JOSENotSupported,
    errors.JWKSNoMatchingKey,
    errors.JWKSMultipleMatchingKeys,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
];

interface TokenRequirements<Claims> {
    jwksUrl: string;
    issuer: string | string[];
    audience: string | string[];
    claimsSchema: z.ZodType<Claims>;
}

function throwVerificationError(error: Error): never {
    if (TOKEN_ERROR_TYPES.some((errorType) => error instanceof errorType)) {
        throw new ApiError('invalid_identity_token', `Invalid identityToken: ${error.message}`);
    }
    throw error;
}

/** Returns a function that checks a token's signature, issuer, audience, expiry and claims. */
export function createClaimsVerifier<Claims>({
    jwksUrl,
    issuer,
    audience,
    claimsSchema,
}: TokenRequirements<Claims>): (identityToken: string) => Promise<Claims> {
    const keySet = createRemoteJWKSet(new URL(jwksUrl));
    return async (identityToken) => {
        const { payload } = await jwtVerify(identityToken, keySet, {
            issuer,
            audience,
            algorithms: ['RS256'],
            requiredClaims: ['exp'],
        }).catch(throwVerificationError);

        const claims = claimsSchema.safeParse(payload);
        if (claims.success) return claims.data;
        const claimNames = claims.error.issues.flatMap((issue) => issue.path).join();
        throw new ApiError('invalid_identity_token', `Invalid identityToken claims=${claimNames}`);
    };
}

export function getEmailDomain(email: string): string {
    return email.slice(email.lastIndexOf('@') + 1);
}
