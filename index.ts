import { registerRootComponent } from 'expo';

import { createApp } from './app/create-app';
import { phonePlatform } from './src/platform/phone/phone-platform';

registerRootComponent(createApp(phonePlatform));
