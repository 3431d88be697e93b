// The entry point of the browser preview, which shows the screens without a phone.

import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { AppDependencies } from '../../src/dependencies/appDependencies';
import {
  browserCacheStorage,
  browserGeolocation,
  browserNetworkStatus,
  browserSystemUi,
  browserTokenStorage,
} from './fakes/browserServices';
import { PreviewBarChart } from './fakes/PreviewBarChart';
import { PreviewGradient } from './fakes/PreviewGradient';
import { previewMap } from './fakes/previewMap';
import { PreviewQrScanner } from './fakes/PreviewQrScanner';

const dependencies: AppDependencies = {
  apiBaseUrl: `${location.origin}/api`,
  getDeviceId: async () => `preview-${crypto.randomUUID()}`,
  tokenStorage: browserTokenStorage,
  cacheStorage: browserCacheStorage,
  networkStatus: browserNetworkStatus,
  geolocation: browserGeolocation,
  systemUi: browserSystemUi,
  map: previewMap,
  QrScanner: PreviewQrScanner,
  BarChart: PreviewBarChart,
  Gradient: PreviewGradient,
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={dependencies} />
);
