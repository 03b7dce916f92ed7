import { act } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { ConnectionError } from '@/api/errors';
import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { ErrorState } from '@/components/states/ErrorState';
import { showToast } from '@/components/toast/showToast';
import { common } from '@/i18n/resources/en/common';
import { errors } from '@/i18n/resources/en/errors';
import { renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { createTestNetwork } from '@test/testServices';

const announceMock = jest.mocked(
    Platform.OS === 'ios'
        ? AccessibilityInfo.announceForAccessibilityWithOptions
        : AccessibilityInfo.announceForAccessibility,
);

function listAnnouncements(): string[] {
    return announceMock.mock.calls.map(([message]) => message);
}

beforeEach(() => announceMock.mockClear());

it.each([
    { name: 'a field error', element: <FieldError message="Too long" />, expected: 'Too long' },
    {
        name: 'an error notice',
        element: <Notice tone="error" message="Failed" />,
        expected: 'Failed',
    },
    { name: 'a sheet title', element: <SheetHeader title="Sign out?" />, expected: 'Sign out?' },
    {
        name: 'an error state',
        element: <ErrorState error={new ConnectionError()} onRetry={jest.fn()} />,
        expected: errors.connection,
    },
])('announces $name', async ({ element, expected }) => {
    await renderScreen(element);

    expect(listAnnouncements()).toEqual([expected]);
});

it('does not announce a neutral notice', async () => {
    await renderScreen(<Notice message="Saving is free" />);

    expect(listAnnouncements()).toEqual([]);
});

it('announces the message and the detail of a toast', async () => {
    await renderScreen(<View />);

    act(() => showToast({ message: 'Archived', detail: 'Two clocks' }));

    expect(listAnnouncements()).toEqual(['Archived. Two clocks']);
});

it('announces a lost connection once with several screens mounted', async () => {
    const network = createTestNetwork();
    await renderApp({ services: { network }, route: { name: 'TimeZone' } });

    act(() => network.setConnected(false));

    expect(listAnnouncements().filter((text) => text === common.offline.banner)).toHaveLength(1);
});
