// The entry point of the browser preview, which shows the screens without a phone.

import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { AppDependencies } from '../../src/dependencies/appDependencies';
import { startAppProcess } from '../../src/services/appProcess';
import { createWebSocketPushGateway } from '../../src/services/webSocketPushGateway';
import { createFakePushGateway } from '../FakePushGateway';
import { browserNotifications } from './fakes/browserNotifications';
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

const apiBaseUrl = `${location.origin}/api`;
const pushGateway = createFakePushGateway(
  createWebSocketPushGateway(apiBaseUrl),
  apiBaseUrl
);
// The browser console takes the place of the phone's dev menu.
Object.assign(window, { emitTestAlert: pushGateway.emitTestAlert });

const dependencies: AppDependencies = {
  apiBaseUrl,
  getDeviceId: async () => `preview-${crypto.randomUUID()}`,
  tokenStorage: browserTokenStorage,
  cacheStorage: browserCacheStorage,
  networkStatus: browserNetworkStatus,
  pushGateway,
  notifications: browserNotifications,
  geolocation: browserGeolocation,
  systemUi: browserSystemUi,
  map: previewMap,
  QrScanner: PreviewQrScanner,
  BarChart: PreviewBarChart,
  Gradient: PreviewGradient,
};

const { services } = startAppProcess(dependencies);

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={dependencies} services={services} />
);
