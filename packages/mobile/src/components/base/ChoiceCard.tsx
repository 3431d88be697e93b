// One of several mutually exclusive choices.

import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  isSelected: boolean;
  onSelect(): void;
  /** What a screen reader says in place of `children`. */
  accessibilityHint?: string;
  children?: ReactNode;
}

export function ChoiceCard({
  icon,
  title,
  description,
  isSelected,
  onSelect,
  accessibilityHint,
  children,
}: ChoiceCardProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      accessibilityHint={accessibilityHint}
      onPress={onSelect}
    >
      <Card style={[styles.card, isSelected && { borderColor: colors.accent }]}>
        <View style={styles.header}>
          {!isLargeText && (
            <IconCircle icon={icon} tone={isSelected ? 'accent' : 'neutral'} />
          )}
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
          <AppIcon
            icon={isSelected ? CircleCheck : Circle}
            size="lg"
            color={isSelected ? 'accent' : 'outline'}
          />
        </View>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
