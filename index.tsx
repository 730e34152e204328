import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/services/device';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
