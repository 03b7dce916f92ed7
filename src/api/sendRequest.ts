import { hasNetworkConnection, setServerReachable } from '@/api/connectivity';
import { ConnectionError, HTTP_STATUS } from '@/api/errors';
import { showToast } from '@/components/toast/showToast';
import { endSession, getSession } from '@/features/auth/stores/sessionStore';
import { i18n } from '@/i18n/i18n';
import { openPaywall } from '@/navigation/navigationRef';

interface RequestTarget {
    url: string;
    signal?: AbortSignal;
}

/**
 * Applies the rules that JSON requests and uploads share: no response means offline, 401 ends the
 * session and 402 opens Paywall.
 */
export async function sendRequest<Result extends { status: number }>(
    { url, signal }: RequestTarget,
    transport: (authorizationHeaders: Record<string, string>) => Promise<Result>,
): Promise<Result> {
    if (!hasNetworkConnection()) throw new ConnectionError(`No network for url=${url}`);

    const session = getSession();
    const headers: Record<string, string> = session
        ? { Authorization: `Bearer ${session.token}` }
        : {};
    const response = await transport(headers).catch((error: unknown) => {
        // Cancellation by the caller says nothing about the server.
        if (signal?.aborted) throw error;
        setServerReachable(false);
        throw new ConnectionError(`No response from url=${url}`, { cause: error });
    });
    setServerReachable(true);

    // A late response to an earlier session must not affect the current one.
    if (session && session === getSession()) {
        if (response.status === HTTP_STATUS.unauthorized) {
            endSession();
            showToast({ message: i18n.t('errors:codes.unauthorized') });
        }
        if (response.status === HTTP_STATUS.paymentRequired) openPaywall();
    }
    return response;
}
