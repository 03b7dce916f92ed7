import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/DoubleTapGuard';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

function advancePastInterval(): Promise<void> {
    return act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
}

function isTouchBlocked(): boolean {
    return screen.queryByTestId('doubleTapGuard') !== null;
}

beforeEach(async () => {
    jest.useFakeTimers();
    await renderApp({ route: { name: 'Account' } });
    await advancePastInterval();
});

it('accepts touches after DOUBLE_TAP_INTERVAL_MS', () => {
    expect(isTouchBlocked()).toBe(false);
});

it.each([
    ['sheet', 'Sign out'],
    ['screen', 'Delete account'],
])('blocks touches on a %s that has just opened', async (_kind, buttonName) => {
    await pressButton(buttonName);

    expect(isTouchBlocked()).toBe(true);
});

it('blocks touches on the screen that Back has just revealed', async () => {
    await pressButton('Delete account');
    await advancePastInterval();

    await pressButton('Back');

    expect(isTouchBlocked()).toBe(true);
});
