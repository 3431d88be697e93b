// The home map's sheet.

import type { ReactElement } from 'react';
import type { SheetLayout } from '../../hooks/useSheetLayout';
import { MovementAlertControls } from '../alerts/MovementAlertControls';
import { SummarySheet } from '../map/SummarySheet';
import { LastRideCard } from '../rides/LastRideCard';
import { BikeActions } from './BikeActions';
import { BikeMenu } from './BikeMenu';
import { BikeStatus } from './BikeStatus';
import { StolenBikeNotice } from './StolenBikeNotice';

interface BikeSheetProps {
  layout: SheetLayout;
}

export function BikeSheet({ layout }: BikeSheetProps): ReactElement {
  const summary = (
    <>
      <BikeStatus />
      <StolenBikeNotice />
      <BikeActions />
    </>
  );
  return (
    <SummarySheet layout={layout} summary={summary}>
      <MovementAlertControls />
      <LastRideCard />
      <BikeMenu />
    </SummarySheet>
  );
}
