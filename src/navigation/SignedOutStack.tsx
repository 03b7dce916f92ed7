import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/features/auth/screens/CodeEntryScreen';
import { EmailSignInScreen } from '@/features/auth/screens/EmailSignInScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { Stack, useStackScreenOptions } from '@/navigation/rootStack';

export function SignedOutStack(): ReactElement {
    const screenOptions = useStackScreenOptions();

    return (
        <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </Stack.Navigator>
    );
}
