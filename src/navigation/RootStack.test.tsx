import { CardStyleInterpolators } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { getCurrentRouteName, renderApp } from '@test/renderApp';

it.each(['Paywall', 'TimeZone'] as const)('fades to %s when motion is reduced', async (name) => {
    jest.spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion').mockReturnValue(
        true,
    );

    await renderApp({ route: { name } });

    expect(navigationRef.getCurrentOptions()).toMatchObject({
        cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
    });
});

it.each(['Account', 'Paywall', 'TimeZone'] as const)(
    'returns from %s to Inbox on the Android back button',
    async (name) => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await renderApp({ route: { name } });
        const pressBack = addListener.mock.lastCall?.[1];

        await act(async () => pressBack?.({ type: 'hardwareBackPress', timeStamp: 0 }));

        expect(getCurrentRouteName()).toBe('Inbox');
    },
);
