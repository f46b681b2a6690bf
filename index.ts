// First, because libraries that later imports load construct a TextDecoder when they are evaluated.
import '@/services/device/installTextDecoder';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

void preventAutoHideAsync();
const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
