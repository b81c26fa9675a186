import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createExpoServices } from '@/services/expo/createExpoServices';

registerRootComponent(createApp(createExpoServices()));
