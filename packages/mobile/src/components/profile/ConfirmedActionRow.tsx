// A row that runs its action after the owner confirms it.

import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { ConfirmationOptions } from '../../dependencies/system';
import { ListRow } from '../base/ListRow';
import type { RowContentProps } from '../base/RowLayout';

interface ConfirmedActionRowProps extends RowContentProps {
  confirmation: ConfirmationOptions;
  onConfirm(): void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function ConfirmedActionRow({
  confirmation,
  onConfirm,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const { systemUi } = useAppDependencies();

  async function requestConfirmation(): Promise<void> {
    if (
      await systemUi.confirmAction({
        ...confirmation,
        isDestructive: rowProps.isDestructive,
      })
    ) {
      onConfirm();
    }
  }

  return (
    <ListRow {...rowProps} hasChevron={false} onPress={requestConfirmation} />
  );
}
