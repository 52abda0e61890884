import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { passkeys } from '@/services/passkeys';
import { registerBackgroundSync } from '@/sync/backgroundSync';

const services = { ...createDeviceServices(), passkeys };

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
