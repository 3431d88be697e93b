// The entry point of release builds.

import { registerApp } from './registerApp';
import { createNativeDependencies } from './src/native/nativeDependencies';

registerApp(createNativeDependencies());
