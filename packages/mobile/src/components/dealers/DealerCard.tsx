// One dealer in the list. Pressing its details selects it on the map.

import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import {
  type DealerResult,
  formatOpeningHours,
} from '../../helpers/dealerResults';
import { formatDistance } from '../../helpers/numberFormat';
import { spacing } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Touchable } from '../base/Touchable';
import { DealerActions } from './DealerActions';

interface DealerCardProps {
  dealer: DealerResult;
  isSelected: boolean;
  onSelect(dealerId: string): void;
}

export const DealerCard = memo(function DealerCard({
  dealer,
  isSelected,
  onSelect,
}: DealerCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { name, address, city, distanceM } = dealer;
  const distanceText =
    distanceM === undefined ? undefined : formatDistance(distanceM);
  const addressText = address === null ? city : `${address}, ${city}`;
  const hoursText = formatOpeningHours(dealer);

  return (
    <Card
      style={isSelected && [styles.selected, { borderColor: colors.accent }]}
    >
      <Touchable
        aria-label={[name, distanceText, addressText, hoursText]
          .filter(Boolean)
          .join(', ')}
        aria-selected={isSelected}
        accessibilityHint="Shows this dealer on the map"
        onPress={() => onSelect(dealer.id)}
        style={styles.details}
      >
        <View style={styles.row}>
          <AppText variant="heading" style={styles.text}>
            {name}
          </AppText>
          {distanceText !== undefined && (
            <AppText variant="captionStrong" color="textSecondary">
              {distanceText}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {addressText}
        </AppText>
        <View style={styles.row}>
          <AppIcon icon={Clock} size="sm" color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {hoursText}
          </AppText>
        </View>
      </Touchable>
      <DealerActions dealer={dealer} />
    </Card>
  );
});

const styles = StyleSheet.create({
  selected: { borderWidth: 1.5 },
  details: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
