import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { DevMenu } from './DevMenu';
import { createDevServices } from './devServices';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }, createElement(DevMenu)));
