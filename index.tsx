import { registerRootComponent } from 'expo';

import { RootApp } from '@/root-app';
import { createNativeServices } from '@/services/native-services';
import { registerWidgetTask } from '@/services/widgets/widget-task';

const services = createNativeServices();

registerRootComponent(() => <RootApp services={services} />);
registerWidgetTask(services);
