// The rows at the end of the expanded sheet.

import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';

export function BikeMenu(): ReactElement {
  const navigation = useNavigation();
  return (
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
        icon={ShieldCheck}
        title="Insurance"
        onPress={() => navigation.navigate('Insurance')}
      />
      <ListRow
        icon={Store}
        title="Dealers"
        onPress={() => navigation.navigate('Dealers')}
      />
    </RowGroup>
  );
}
