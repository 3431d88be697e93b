// A menu row that opens a screen.

import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ListRow } from '../base/ListRow';

const ROW_PROPS_BY_ROUTE_NAME = {
  Rides: { icon: Route, title: 'Rides' },
  Statistics: { icon: ChartColumn, title: 'Statistics' },
  Insurance: { icon: ShieldCheck, title: 'Insurance' },
  Dealers: { icon: Store, title: 'Dealers' },
  Profile: { icon: UserRound, title: 'Profile' },
};

interface NavigationRowProps {
  routeName: keyof typeof ROW_PROPS_BY_ROUTE_NAME;
}

export function NavigationRow({ routeName }: NavigationRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...ROW_PROPS_BY_ROUTE_NAME[routeName]}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
