import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { applyLaunchOptions } from './launch-options';
import { PreviewOverlay } from './overlay/preview-overlay';
import { PreviewStyles } from './overlay/preview-styles';
import { createPreviewServices } from './services/preview-services';

const services = createPreviewServices();

void applyLaunchOptions(services).then(() =>
  registerApp(
    services,
    <>
      <PreviewStyles />
      <PreviewOverlay services={services} />
    </>,
  ),
);
