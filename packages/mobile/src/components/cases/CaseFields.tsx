// What the owner entered for a case. While the case is open, the rows lead to its editor.

import { useNavigation } from '@react-navigation/native';
import type { Case } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { isCaseOpen } from '../../helpers/cases';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';

interface CaseFieldsProps {
  bikeCase: Case;
}

export function CaseFields({ bikeCase }: CaseFieldsProps): ReactElement {
  const navigation = useNavigation();
  const isOpen = isCaseOpen(bikeCase);
  const emptyValue = isOpen ? 'Add' : 'None';

  function renderEditableRow(title: string, text: string | null): ReactElement {
    return (
      <ListRow
        title={title}
        description={text || undefined}
        value={text ? undefined : emptyValue}
        onPress={
          isOpen
            ? () => navigation.navigate('EditCase', { bikeCase })
            : undefined
        }
      />
    );
  }

  return (
    <RowGroup>
      {bikeCase.kind === 'stolen' &&
        renderEditableRow('Police report number', bikeCase.policeRef)}
      {bikeCase.callbackPhone !== null && (
        <ListRow title="Callback number" description={bikeCase.callbackPhone} />
      )}
      {renderEditableRow('Notes', bikeCase.notes)}
    </RowGroup>
  );
}
