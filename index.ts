import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the PUBLIC_URL of the server.');
}

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
