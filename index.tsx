import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { registerBackgroundSync } from '@/sync/backgroundSync';

const services = createDeviceServices();

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
