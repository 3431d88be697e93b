// The rows at the end of the expanded sheet.

import type { ReactElement } from 'react';
import { RowGroup } from '../base/RowGroup';
import { NavigationRow } from './NavigationRow';

export function BikeMenu(): ReactElement {
  return (
    <RowGroup>
      <NavigationRow routeName="Rides" />
      <NavigationRow routeName="Statistics" />
      <NavigationRow routeName="Insurance" />
      <NavigationRow routeName="Dealers" />
    </RowGroup>
  );
}
