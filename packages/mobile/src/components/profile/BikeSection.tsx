// The selected bike's details, with renaming, pairing and unpairing.

import { useNavigation } from '@react-navigation/native';
import type { Bike } from '@spokewatch/shared';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { isCaseOpen } from '../../helpers/cases';
import { formatDate } from '../../helpers/timeFormat';
import { useUnpairBike } from '../../hooks/useBikes';
import { useCases } from '../../hooks/useCases';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ErrorNotice } from '../base/ErrorNotice';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { Section } from '../base/Section';
import { ConfirmedActionRow } from './ConfirmedActionRow';

interface BikeSectionProps {
  bike: Bike;
}

export function BikeSection({ bike }: BikeSectionProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const unpairBike = useUnpairBike(bike.id);
  const { data: cases } = useCases(bike.id);
  // A bike that was not recovered stays stolen after its case is closed, and can be unpaired.
  const hasOpenTheftCase =
    cases?.some(
      bikeCase => bikeCase.kind === 'stolen' && isCaseOpen(bikeCase)
    ) ?? bike.state === 'stolen';

  return (
    <Section
      title="Bike"
      footer={
        hasOpenTheftCase
          ? "You can't unpair this bike until its theft case is closed."
          : undefined
      }
    >
      <RowGroup>
        <ListRow
          title="Nickname"
          value={bike.nickname}
          onPress={() => navigation.navigate('RenameBike')}
        />
        <ListRow title="Frame number" value={bike.frameNumber} />
        <ListRow title="Paired" value={formatDate(bike.pairedAt)} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Plus}
          title="Pair another bike"
          onPress={() => navigation.navigate('PairBike')}
        />
        <ConfirmedActionRow
          icon={Unlink}
          title="Unpair this bike"
          isDestructive
          isDisabled={isOffline || hasOpenTheftCase}
          isLoading={unpairBike.isPending}
          confirmation={{
            title: `Unpair ${bike.nickname}?`,
            message:
              "You'll no longer see it or get its alerts. Its areas and shared links are deleted. Your rides are kept.",
            confirmLabel: 'Unpair',
          }}
          onConfirm={unpairBike.mutate}
        />
      </RowGroup>
      <ErrorNotice error={unpairBike.error} />
    </Section>
  );
}
