import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './createBrowserServices';
import { createPhoneServices } from './createPhoneServices';
import { VisualGallery } from './VisualGallery';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

const isGallery = Platform.OS === 'web' && location.pathname === '/visuals';

registerRootComponent(isGallery ? VisualGallery : () => createElement(App, { services }));
