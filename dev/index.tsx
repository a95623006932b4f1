import '@expo/metro-runtime';

import { RootApp } from '@/root-app';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { emulateFontFitting } from './browser-font-fitting';
import { installBrowserStyles } from './browser-styles';
import { createDevServices } from './dev-services';

if (Platform.OS === 'web') {
  installBrowserStyles();
  emulateFontFitting();
}
const services = createDevServices();

registerRootComponent(() => <RootApp services={services} />);
