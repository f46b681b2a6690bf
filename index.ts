// First, because libraries that later imports load construct a TextDecoder when they are evaluated.
import '@/services/device/installTextDecoder';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { followThemeSetting } from '@/app/followThemeSetting';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { reloadOnTimeZoneChange } from '@/services/device/reloadOnTimeZoneChange';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

void preventAutoHideAsync();
const services = createDeviceServices();

function followSystem(runtime: AppRuntime): void {
  followThemeSetting(runtime);
  reloadOnTimeZoneChange(runtime);
}

registerRootComponent(() => createElement(App, { services, onLaunch: followSystem }));
