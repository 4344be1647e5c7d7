import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '../../app/create-app';
import { loadStoredPhotos } from './browser-photo-store';
import { browserPlatform } from './browser-platform';
import { reportBrowserFontScale } from './font-scale';

reportBrowserFontScale();
void loadStoredPhotos().then(() => registerRootComponent(createApp(browserPlatform)));
