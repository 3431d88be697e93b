// The owner's account and the selected bike.

import type { ReactElement } from 'react';
import { ListRow } from '../../components/base/ListRow';
import { RowGroup } from '../../components/base/RowGroup';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { Section } from '../../components/base/Section';
import { BikeSection } from '../../components/profile/BikeSection';
import { SignOutRow } from '../../components/profile/SignOutRow';
import { useOptionalSelectedBike } from '../../context/SelectedBikeContext';
import { useUser } from '../../hooks/useUser';

export function ProfileScreen(): ReactElement {
  const bike = useOptionalSelectedBike();
  const { data: user } = useUser();
  return (
    <ScrollScreen>
      {bike && <BikeSection bike={bike} />}
      <Section title="Account">
        <RowGroup>
          {user && <ListRow title="Signed in as" description={user.email} />}
          <SignOutRow />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
