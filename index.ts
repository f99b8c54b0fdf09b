import '@expo/metro-runtime';
import { nativeControls } from './src/platform/native/controls';
import { createNativeAdapters } from './src/platform/native/create-native-adapters';
import { registerApp } from './src/register-app';

registerApp(createNativeAdapters(), nativeControls);
