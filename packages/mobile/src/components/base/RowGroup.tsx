// A card of rows with hairline separators between them.

import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';

export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && (
            <View
              style={[styles.separator, { backgroundColor: colors.separator }]}
            />
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  separator: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg },
});
