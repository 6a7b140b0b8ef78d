import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/register-app';

import { applyLaunchOptions } from './launch-options';
import { PreviewOverlay } from './overlay/preview-overlay';
import { createPreviewServices } from './services/preview-services';

const services = createPreviewServices();

void applyLaunchOptions(services).then(() => registerApp(services, <PreviewOverlay services={services} />));
