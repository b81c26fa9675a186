// Must be first: it enables fast refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';

import { configureBarcodeDecoder } from './configureBarcodeDecoder';
import { createDevServices } from './createDevServices';
import { createDevPanel } from './panel/createDevPanel';

if (Platform.OS === 'web') void configureBarcodeDecoder();

const services = createDevServices();
registerRootComponent(createApp(services, createDevPanel(services)));
