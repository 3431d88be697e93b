// A large title with a sentence of explanation.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface PageHeadingProps {
  title: string;
  description: string;
}

export function PageHeading({
  title,
  description,
}: PageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
