// Home for an owner with no bike.

import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/base/ListRow';
import { PageHeading } from '../../components/base/PageHeading';
import { RowGroup } from '../../components/base/RowGroup';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { Section } from '../../components/base/Section';
import { PairBikeForm } from '../../components/bikes/PairBikeForm';

export function PairFirstBikeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <PageHeading
        title="Pair your bike"
        description="Scan the QR code that came with your bike, or type its two codes."
      />
      <PairBikeForm />
      <Section title="Your account">
        <RowGroup>
          <ListRow
            icon={Route}
            title="Rides"
            onPress={() => navigation.navigate('Rides')}
          />
          <ListRow
            icon={ChartColumn}
            title="Statistics"
            onPress={() => navigation.navigate('Statistics')}
          />
          <ListRow
            icon={UserRound}
            title="Profile"
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
