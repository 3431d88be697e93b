// The owner's email and weight.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatWeightInput } from '../../helpers/weightInput';
import { useUser } from '../../hooks/useUser';
import { ListRow } from '../base/ListRow';
import { QueryFallback } from '../base/QueryFallback';
import { RowGroup } from '../base/RowGroup';

export function RiderSection(): ReactElement {
  const navigation = useNavigation();
  const userQuery = useUser();
  if (!userQuery.data) {
    return <QueryFallback query={userQuery} subject="your details" />;
  }
  const { email, weightKg } = userQuery.data;
  return (
    <RowGroup>
      <ListRow title="Signed in as" description={email} />
      <ListRow
        title="Weight"
        description="Used to estimate calories"
        value={`${formatWeightInput(weightKg)} kg`}
        onPress={() => navigation.navigate('EditWeight')}
      />
    </RowGroup>
  );
}
