// The entry point of debug builds.

import { registerApp } from '../registerApp';
import { createNativeDependencies } from '../src/native/nativeDependencies';

registerApp(createNativeDependencies());
