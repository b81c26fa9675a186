// Must be first: it enables fast refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';

import { configureBarcodeDecoder } from './configureBarcodeDecoder';
import { createDevServices } from './createDevServices';

if (Platform.OS === 'web') void configureBarcodeDecoder();

registerRootComponent(createApp(createDevServices()));
