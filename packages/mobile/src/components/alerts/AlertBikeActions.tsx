// How far the alert's bike has gone since, and the next steps for that bike.

import { useNavigation } from '@react-navigation/native';
import {
  type Bike,
  calculateDistanceM,
  type Position,
  type TrackerEvent,
} from '@spokewatch/shared';
import BikeIcon from 'lucide-react-native/icons/bike';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { formatDistance } from '../../helpers/numberFormat';
import { formatAge } from '../../helpers/timeFormat';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { usePreference } from '../../hooks/usePreference';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';

const SAME_LOCATION_RADIUS_M = 30;

interface AlertBikeActionsProps {
  bike: Bike;
  event: TrackerEvent;
}

function describePosition(
  position: Position,
  { lat, lon }: TrackerEvent,
  nowMs: number
): string {
  const lastSeen = `Last seen ${formatAge(nowMs - Date.parse(position.ts))}`;
  if (lat === null || lon === null) {
    return `${lastSeen}.`;
  }
  const distanceM = calculateDistanceM({ lat, lon }, position);
  return distanceM <= SAME_LOCATION_RADIUS_M
    ? `${lastSeen} at this spot.`
    : `${lastSeen}, ${formatDistance(distanceM)} from this spot.`;
}

export function AlertBikeActions({
  bike,
  event,
}: AlertBikeActionsProps): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const position = useLatestPosition(bike.id).data?.position;
  const [, setSelectedBikeId] = usePreference('selectedBikeId');

  /** Replaces the whole stack, so that no screen of the previously selected bike stays open and Home centres on this one. */
  function openBikeRoutes(...routeNames: ('Home' | 'ReportStolen')[]): void {
    setSelectedBikeId(bike.id);
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  }

  return (
    <>
      {position && (
        <Notice
          icon={BikeIcon}
          message={describePosition(position, event, nowMs)}
        />
      )}
      <Button
        label="See where it is now"
        icon={LocateFixed}
        onPress={() => openBikeRoutes('Home')}
      />
      <Button
        label={bike.state === 'stolen' ? 'Theft case' : 'Report stolen'}
        icon={Siren}
        variant="dangerSecondary"
        onPress={() => openBikeRoutes('Home', 'ReportStolen')}
      />
    </>
  );
}
