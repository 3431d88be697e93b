import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import type { AppDependencies } from './src/dependencies/appDependencies';

/** Registers the root component under the name that the native projects load. */
export function registerApp(dependencies: AppDependencies): void {
  function Root(): ReactElement {
    return <App dependencies={dependencies} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
