// The selected bike's name. With several bikes, it opens the list of them.

import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useBikes } from '../../hooks/useBikes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

export function BikeTitle(): ReactElement {
  const navigation = useNavigation();
  const { nickname } = useSelectedBike();
  const { data: bikes = [] } = useBikes();
  const title = (
    <AppText variant="title" role="heading" style={styles.title}>
      {nickname}
    </AppText>
  );

  if (bikes.length <= 1) {
    return <View style={styles.row}>{title}</View>;
  }
  return (
    <Touchable
      aria-label={`${nickname}, switch bike`}
      onPress={() => navigation.navigate('SelectBike')}
      style={styles.row}
    >
      {title}
      <AppIcon icon={ChevronsUpDown} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
