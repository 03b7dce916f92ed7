import { hasNetworkConnection, setServerReachable } from '@/api/connectivity';
import { ConnectionError, HTTP_STATUS } from '@/api/errors';
import { endSession, getSession } from '@/features/auth/stores/sessionStore';
import { openPaywall } from '@/navigation/navigationRef';

interface RequestTarget {
    url: string;
    signal?: AbortSignal;
}

export function getAuthorizationHeaders(): Record<string, string> {
    const session = getSession();
    return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/**
 * Applies the rules that JSON requests and uploads share: no response means offline, 401 ends the
 * session and 402 opens Paywall.
 */
export async function sendRequest<Result extends { status: number }>(
    { url, signal }: RequestTarget,
    transport: (authorizationHeaders: Record<string, string>) => Promise<Result>,
): Promise<Result> {
    if (!hasNetworkConnection()) throw new ConnectionError(url);

    const session = getSession();
    const response = await transport(getAuthorizationHeaders()).catch((error: unknown) => {
        // Cancellation by the caller says nothing about the server.
        if (signal?.aborted) throw error;
        setServerReachable(false);
        throw new ConnectionError(url, error);
    });
    setServerReachable(true);

    // A late response to an earlier session must not affect the current one.
    if (session && session === getSession()) {
        if (response.status === HTTP_STATUS.unauthorized) endSession();
        if (response.status === HTTP_STATUS.paymentRequired) openPaywall();
    }
    return response;
}
