import type { Coordinates, LatestPosition } from '@spokewatch/shared';
import { useQueryClient } from '@tanstack/react-query';
import { type RefObject, useMemo, useRef } from 'react';
import type { MapHandle, MapRegion } from '../dependencies/map';
import { createRegionAround, DEFAULT_REGION } from '../helpers/mapRegions';
import { getLatestPositionQueryKey } from './useLatestPosition';

export interface BikeCamera {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  /** Keeps `location` in the centre, unless the owner has moved the map. */
  followBike(location: Coordinates): void;
  stopFollowing(): void;
  /** Zooms to the bike and follows it again. */
  recenterMap(): void;
}

/** Controls the map's camera without subscribing to positions, so that a new position does not re-render the caller. */
export function useBikeCamera(bikeId: string): BikeCamera {
  const queryClient = useQueryClient();
  const mapRef = useRef<MapHandle>(null);

  return useMemo(() => {
    function getBikeRegion(): MapRegion | null {
      const position = queryClient.getQueryData<LatestPosition>(
        getLatestPositionQueryKey(bikeId)
      )?.position;
      return position ? createRegionAround(position) : null;
    }

    let mode: 'awaitingFix' | 'following' | 'manual' = 'awaitingFix';

    function recenterMap(): void {
      const region = getBikeRegion();
      if (region) {
        mode = 'following';
        mapRef.current?.showRegion(region);
      }
    }

    return {
      mapRef,
      initialRegion: getBikeRegion() ?? DEFAULT_REGION,
      recenterMap,
      followBike(location) {
        if (mode === 'awaitingFix') {
          recenterMap();
        } else if (mode === 'following') {
          mapRef.current?.moveCenter(location);
        }
      },
      stopFollowing() {
        if (mode === 'following') {
          mode = 'manual';
        }
      },
    };
  }, [queryClient, bikeId]);
}
