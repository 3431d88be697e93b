import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import type { AppDependencies } from './src/dependencies/appDependencies';
import { startAppProcess } from './src/services/appProcess';

/** Starts the services, and registers the root component under the name that the native projects load. */
export function registerApp(dependencies: AppDependencies): void {
  const { services } = startAppProcess(dependencies);

  function Root(): ReactElement {
    return <App dependencies={dependencies} services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
