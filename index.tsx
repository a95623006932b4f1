import { registerRootComponent } from 'expo';

import { RootApp } from '@/root-app';
import { createNativeServices } from '@/services/native-services';

const services = createNativeServices();

registerRootComponent(() => <RootApp services={services} />);
