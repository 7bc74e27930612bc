import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './createBrowserServices';
import { createPhoneServices } from './createPhoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
