import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/features/auth/screens/CodeEntryScreen';
import { EmailSignInScreen } from '@/features/auth/screens/EmailSignInScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { RootStack, Stack } from '@/navigation/RootStack';

export function SignedOutStack(): ReactElement {
    return (
        <RootStack>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </RootStack>
    );
}
