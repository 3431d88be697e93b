import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAppDependencies } from '../context/AppDependenciesContext';

/**
 * Asks before the screen is closed while `hasUnsavedChanges`. To close it after
 * a save, navigate from an effect, once `hasUnsavedChanges` has rendered as false.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { systemUi } = useAppDependencies();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await systemUi.confirmAction({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
