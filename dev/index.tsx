import '@expo/metro-runtime';

import { RootApp } from '@/root-app';
import { registerRootComponent } from 'expo';

import { createDevServices } from './dev-services';

const services = createDevServices();

registerRootComponent(() => <RootApp services={services} />);
