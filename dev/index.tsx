import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { PreviewOverlay } from './overlay/preview-overlay';
import { createPreviewServices } from './services/preview-services';

const services = createPreviewServices();

registerApp(services, <PreviewOverlay services={services} />);
