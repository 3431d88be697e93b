import { useStore } from 'zustand';
import { useAppServices } from '../context/AppServicesContext';
import { selectIsOffline } from '../stores/connectivityStore';

/** True while the phone has no network or requests fail. Every write action is disabled by this value. */
export function useIsOffline(): boolean {
  return useStore(useAppServices().connectivityStore, selectIsOffline);
}
