// Chooses all bikes or one. Hidden for an owner with fewer than two.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useBikes } from '../../hooks/useBikes';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

const ALL_BIKES_OPTION = { id: undefined, nickname: 'All bikes' };

interface BikeFilterProps {
  /** Undefined selects all bikes, including unpaired ones. */
  bikeId: string | undefined;
  onBikeIdChange(bikeId: string | undefined): void;
}

export function BikeFilter({
  bikeId,
  onBikeIdChange,
}: BikeFilterProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { data: bikes = [] } = useBikes();
  // A filter that is set stays visible when another phone unpairs a bike.
  if (bikes.length < 2 && bikeId === undefined) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Bike"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.options}
    >
      {[ALL_BIKES_OPTION, ...bikes].map(({ id, nickname }) => {
        const isSelected = id === bikeId;
        return (
          <Touchable
            key={id ?? nickname}
            role="radio"
            aria-label={nickname}
            aria-checked={isSelected}
            onPress={() => onBikeIdChange(id)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? colors.accent : colors.fill },
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'text'}
            >
              {nickname}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends into the screen's margins, so that options scroll to its edges.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  options: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
