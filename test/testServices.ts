import type { FileCache } from '@/services/fileCache/fileCache';
import type { Network } from '@/services/network/network';
import type { Services } from '@/services/services';

import { createFakeBilling } from '../dev/billing.fake';
import { createFakeProviderSignIn } from '../dev/providerSignIn.fake';
import { createFakePush } from '../dev/push.fake';
import { createFakeSecureStorage } from '../dev/secureStorage.fake';
import { createFakeShareIntent } from '../dev/shareIntent.fake';
import { createFakeSpeech } from '../dev/speech.fake';

export interface TestNetwork extends Network {
    setConnected(isConnected: boolean): void;
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
    return {
        apiUrl: 'http://localhost',
        legalUrls: { terms: 'http://localhost/terms', privacy: 'http://localhost/privacy' },
        billing: createFakeBilling(),
        fileCache: createMemoryFileCache(),
        fileTransfer: {
            pickDocument: jest.fn(),
            uploadDocument: jest.fn(),
            shareFile: jest.fn(),
        },
        network: createTestNetwork(),
        providerSignIn: createFakeProviderSignIn(),
        push: createFakePush(),
        secureStorage: createFakeSecureStorage(),
        shareIntent: createFakeShareIntent(),
        speech: createFakeSpeech(),
        HtmlView: () => null,
        TimePicker: () => null,
        ...overrides,
    };
}

export function createTestNetwork({ isConnected } = { isConnected: true }): TestNetwork {
    const listeners = new Set<(isConnected: boolean) => void>();

    return {
        onConnectionChange(listener) {
            listeners.add(listener);
            listener(isConnected);
            return () => listeners.delete(listener);
        },
        setConnected(nextIsConnected) {
            isConnected = nextIsConnected;
            listeners.forEach((listener) => listener(isConnected));
        },
    };
}

function createMemoryFileCache(): FileCache {
    const files = new Map<string, { content: Buffer<ArrayBuffer>; modifiedAtMs: number }>();

    return {
        readText: async (key) => files.get(key)?.content.toString() ?? null,
        readBase64: async (key) => files.get(key)?.content.toString('base64') ?? null,
        getUri: async (key) => (files.has(key) ? `file:///cache/${key}` : null),
        async writeFile(key, content) {
            files.set(key, { content: Buffer.from(content), modifiedAtMs: Date.now() });
        },
        async deleteFile(key) {
            files.delete(key);
        },
        deleteAllFiles: async () => files.clear(),
        listFiles: async () =>
            [...files].map(([key, { content, modifiedAtMs }]) => ({
                key,
                sizeBytes: content.length,
                modifiedAtMs,
            })),
    };
}
