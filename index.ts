import { createDeviceServices } from '@/platform/device-services';
import { registerApp } from '@/register-app';

registerApp(createDeviceServices());
