import { createContext } from 'react';
import type { AppDependencies } from '../dependencies/appDependencies';
import { useRequiredContext } from './useRequiredContext';

export const AppDependenciesContext = createContext<AppDependencies | null>(
  null
);

export function useAppDependencies(): AppDependencies {
  return useRequiredContext(AppDependenciesContext, 'AppDependenciesContext');
}
