import './phone-shell/phone.css';

import { registerRootComponent } from 'expo';

import { PreviewHost } from './host/preview-host';
import { registerPreviewApp } from './register-preview-app';

const MIN_HOST_WIDTH = 760;

// A desktop window hosts the control panel and an iframe, which loads this bundle as the app.
const isHost =
  window === window.top && !window.automationOptions && window.innerWidth >= MIN_HOST_WIDTH;

if (isHost) registerRootComponent(PreviewHost);
else registerPreviewApp();
