import type { Bike } from '@spokewatch/shared';
import { createContext, useContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const SelectedBikeContext = createContext<Bike | null>(null);

/** For the screens that the navigator offers only while the owner has a bike. */
export function useSelectedBike(): Bike {
  return useRequiredContext(SelectedBikeContext, 'SelectedBikeContext');
}

/** Returns null for an owner with no bike. */
export function useOptionalSelectedBike(): Bike | null {
  return useContext(SelectedBikeContext);
}
