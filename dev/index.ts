// Must be first: it enables fast refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createDevServices } from './createDevServices';

registerRootComponent(createApp(createDevServices()));
