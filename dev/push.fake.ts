import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { showToast } from '@/components/toast/showToast';
import type { Push, PushMessage } from '@/services/push/push';

import { getDevApiUrl } from './devApiUrl';

const TOKEN_STORAGE_KEY = 'fakePush.token';
const POLL_INTERVAL_MS = 2_000;

interface SentMessage {
    title: string;
    body: string;
    data: Pick<PushMessage, 'kind'>;
}

/** Grants permission on request, then logs the dev server's messages and shows them as toasts. */
export function createFakePush(): Push {
    return {
        async getPermission() {
            return (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ? 'granted' : 'undetermined';
        },

        async register() {
            const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
            await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
            return { platform: 'ios', token };
        },

        onMessage(listener) {
            function presentMessage({ title, body, data: { kind } }: SentMessage): void {
                console.info(`Push: ${title}. ${body}`);
                listener({ kind, isPressed: false });
                showToast({
                    message: `${title}\n${body}`,
                    action: { label: 'Open', onPress: () => listener({ kind, isPressed: true }) },
                });
            }

            const timer = setInterval(async () => {
                (await takeMessages()).forEach(presentMessage);
            }, POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        },
    };
}

/** Returns no message while the dev server is unreachable; it keeps them for the next poll. */
async function takeMessages(): Promise<SentMessage[]> {
    const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    if (!token) return [];

    const url = `${getDevApiUrl()}/dev/push/${token}/take`;
    const response = await fetch(url, { method: 'POST' }).catch(() => null);
    if (!response?.ok) return [];

    const { messages }: { messages: SentMessage[] } = await response.json();
    return messages;
}
