import { onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { setServerReachable } from '@/api/connectivity';
import { HTTP_STATUS } from '@/api/errors';
import { endSession, requireSession } from '@/features/auth/stores/sessionStore';
import type { Services } from '@/services/services';

const UNREVOKED_TOKEN_KEY = 'unrevokedToken';

/** Ends the session at once. Its token stays in secure storage until the server has revoked it. */
export async function signOut(services: Services): Promise<void> {
    const { token } = requireSession();
    await services.secureStorage.setItem(UNREVOKED_TOKEN_KEY, token).finally(endSession);
    await revokeStoredToken(services);
}

/**
 * Completes an offline sign-out at launch or on reconnection, which also stops that account's push
 * notifications. Returns a function that unsubscribes.
 */
export function resumeSignOut(services: Services): () => void {
    function attemptRevocation(): void {
        // After a storage error, the next launch or reconnection tries again.
        revokeStoredToken(services).catch(() => undefined);
    }

    attemptRevocation();
    return onlineManager.subscribe(attemptRevocation);
}

/** Bypasses the API client, which would send the token of the current session. */
async function revokeStoredToken({ apiUrl, secureStorage }: Services): Promise<void> {
    const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
    if (!token || !onlineManager.isOnline()) return;

    const response = await fetch(`${apiUrl}/auth/session`, {
        method: 'DELETE',
        headers: { Authorization: `Bearer ${token}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => null);
    if (!response) return setServerReachable(false);

    const isRevoked = response.ok || response.status === HTTP_STATUS.unauthorized;
    if (isRevoked) await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}
