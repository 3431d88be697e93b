// One of the main actions in the home map's sheet.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { IconCircle } from '../base/IconCircle';
import { Touchable } from '../base/Touchable';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  tone,
  isDisabled,
}: ActionTileProps): ReactElement {
  const width = useIsLargeText() ? '50%' : '25%';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.tile, { width }]}
    >
      <IconCircle icon={icon} tone={tone} size="lg" />
      <AppText variant="label" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.sm },
});
