import '@expo/metro-runtime';
import { registerApp } from '../../src/register-app';
import { browserControls } from './browser/controls';
import { createBrowserAdapters } from './browser/create-browser-adapters';
import { emulateFontScale } from './browser/font-scale';

emulateFontScale();
registerApp(createBrowserAdapters(), browserControls);
