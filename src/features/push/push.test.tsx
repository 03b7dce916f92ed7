import { act, screen, waitFor } from '@testing-library/react-native';

import { usePushPromptStore } from '@/features/push/stores/pushPromptStore';
import type { Push, PushMessage, PushPermission } from '@/services/push/push';
import { createFailedDelivery, createIssue } from '@test/fixtures/issue';
import { createIssueApi } from '@test/fixtures/issueApi';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import type { TestContext } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const TOKEN = { platform: 'ios', token: 'device-token' } as const;

interface TestPush extends Push {
    emitMessage(message: PushMessage): void;
}

/** `launchMessage` is the notification whose press started the app. */
function createTestPush(permission: PushPermission, launchMessage?: PushMessage): TestPush {
    const listeners = new Set<(message: PushMessage) => void>();

    return {
        getPermission: async () => permission,
        register: jest.fn(async () => {
            permission = 'granted';
            return TOKEN;
        }),
        onMessage(listener) {
            listeners.add(listener);
            if (launchMessage) listener(launchMessage);
            return () => listeners.delete(listener);
        },
        emitMessage: (message) => listeners.forEach((listener) => listener(message)),
    };
}

function renderHistory(push: Push): Promise<TestContext> {
    const api = createIssueApi({ issues: [createIssue()] });
    api.setHandler('put', '/push-token', () => undefined);
    return renderApp({ api, services: { push }, route: { name: 'IssueHistory' } });
}

beforeEach(() => {
    usePushPromptStore.setState({ dismissedLocations: [] });
});

it('uploads the token at launch when permission is granted', async () => {
    const { api } = await renderHistory(createTestPush('granted'));

    await waitFor(() => expect(api.getRequests('put', '/push-token')[0]?.body).toEqual(TOKEN));
});

it('uploads the token once the prompt is accepted', async () => {
    const { api } = await renderHistory(createTestPush('undetermined'));

    await pressButton('Notify me');

    await waitFor(() => expect(api.getRequests('put', '/push-token')[0]?.body).toEqual(TOKEN));
});

it('requests no permission when the prompt is dismissed', async () => {
    const push = createTestPush('undetermined');
    await renderHistory(push);

    await pressButton('Not now');

    expect(screen.queryByText('Never miss an issue')).not.toBeOnTheScreen();
    expect(push.register).not.toHaveBeenCalled();
});

it.each([
    { kind: 'issue', expectedRouteName: 'IssueHistory' },
    { kind: 'schedule', expectedRouteName: 'Schedule' },
] as const)(
    'opens $expectedRouteName at a cold start from kind=$kind',
    async ({ kind, expectedRouteName }) => {
        const push = createTestPush('granted', { kind, isPressed: true });

        await renderApp({ api: createIssueApi(), services: { push } });

        await waitFor(() => expect(getCurrentRouteName()).toBe(expectedRouteName));
    },
);

it('does not navigate for a message that was not pressed', async () => {
    const push = createTestPush('granted');
    await renderHistory(push);

    await act(async () => push.emitMessage({ kind: 'schedule', isPressed: false }));

    expect(getCurrentRouteName()).toBe('IssueHistory');
});

it('refetches the history when a message arrives', async () => {
    const push = createTestPush('granted');
    const { api } = await renderHistory(push);
    await screen.findByText('Sent');
    const issues = [createIssue({ deliveries: [createFailedDelivery()] })];
    api.setHandler('get', '/issues', () => ({ issues, nextCursor: null }));

    await act(async () => push.emitMessage({ kind: 'issue', isPressed: false }));

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
});
