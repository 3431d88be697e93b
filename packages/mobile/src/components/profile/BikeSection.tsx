// The selected bike's details.

import type { Bike } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { formatDate } from '../../helpers/timeFormat';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { Section } from '../base/Section';

interface BikeSectionProps {
  bike: Bike;
}

export function BikeSection({ bike }: BikeSectionProps): ReactElement {
  return (
    <Section title="Bike">
      <RowGroup>
        <ListRow title="Nickname" value={bike.nickname} />
        <ListRow title="Frame number" value={bike.frameNumber} />
        <ListRow title="Paired" value={formatDate(bike.pairedAt)} />
      </RowGroup>
    </Section>
  );
}
