import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/nativeServices';

/** Takes `value` too, because Expo inlines only a literal `process.env.EXPO_PUBLIC_*` access. */
function requireVariable(name: string, value: string | undefined): string {
    if (!value) throw new Error(`${name} is not set in the build environment`);
    return value;
}

const services = createNativeServices({
    apiUrl: requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    legalUrls: {
        terms: requireVariable('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
        privacy: requireVariable('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
    },
});

registerRootComponent(() => createElement(App, { services }));
