import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface EditorState {
  isDirty: boolean;
  isSaved: boolean;
}

/** Closes an editing screen once it is saved. Until then, closing it with changes asks first. */
export function useCloseOnSave({ isDirty, isSaved }: EditorState): void {
  const navigation = useNavigation();
  // An alert can open above the screen while it is saving.
  const isFocused = useIsFocused();
  useDiscardConfirmation(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved && isFocused) {
      navigation.goBack();
    }
  }, [isSaved, isFocused, navigation]);
}
