// The entry point of debug builds.

import { TrackerEventSchema } from '@spokewatch/shared';
import { DevSettings } from 'react-native';
import { registerApp } from '../registerApp';
import { createNativeDependencies } from '../src/native/nativeDependencies';
import { createFakePushGateway } from './FakePushGateway';

const dependencies = createNativeDependencies();
const pushGateway = createFakePushGateway(
  dependencies.pushGateway,
  dependencies.apiBaseUrl
);

for (const type of TrackerEventSchema.entries.type.options) {
  DevSettings.addMenuItem(`Emit test alert: ${type}`, () =>
    pushGateway.emitTestAlert(type)
  );
}

registerApp({ ...dependencies, pushGateway });
