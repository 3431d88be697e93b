// A case of the selected bike: its status, its details, its location, and the withdrawal.

import type { Case } from '@spokewatch/shared';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { isCaseOpen } from '../../helpers/cases';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { Notice } from '../base/Notice';
import { BikePositionPreview } from './BikePositionPreview';
import { CaseFields } from './CaseFields';
import { CaseStatusCard } from './CaseStatusCard';
import { LocationPreview } from './LocationPreview';
import { WithdrawCaseButton } from './WithdrawCaseButton';

interface CaseOverviewProps {
  bikeCase: Case;
}

export function CaseOverview({ bikeCase }: CaseOverviewProps): ReactElement {
  const bike = useSelectedBike();
  const position = useLatestPosition(bike.id).data?.position;
  const isOpenStolenCase = bikeCase.kind === 'stolen' && isCaseOpen(bikeCase);

  return (
    <>
      <CaseStatusCard bikeCase={bikeCase} />
      {isOpenStolenCase && (
        <Notice
          icon={Siren}
          tone="danger"
          message="Don't go after your bike yourself. Leave that to the recovery team and the police."
        />
      )}
      {bikeCase.outcome === 'not_recovered' && bike.state === 'stolen' && (
        <Notice
          icon={Siren}
          message="Your bike stays marked as stolen, and nobody else can pair it. If it turns up, the recovery team can still mark it as recovered."
        />
      )}
      <CaseFields bikeCase={bikeCase} />
      {isOpenStolenCase && position ? (
        <BikePositionPreview position={position} />
      ) : (
        <LocationPreview location={bikeCase} caption="The place you sent" />
      )}
      {isCaseOpen(bikeCase) && <WithdrawCaseButton bikeCase={bikeCase} />}
    </>
  );
}
