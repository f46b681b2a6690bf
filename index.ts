// First, because libraries that later imports load construct a TextDecoder when they are evaluated.
import '@/services/device/installTextDecoder';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { followThemeSetting } from '@/app/followThemeSetting';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { reloadOnTimeZoneChange } from '@/services/device/reloadOnTimeZoneChange';

void preventAutoHideAsync();
const services = createDeviceServices();
reloadOnTimeZoneChange(services.appLifecycle);
registerRootComponent(() => createElement(App, { services, onLaunch: followThemeSetting }));
