import { Alert, Appearance, Linking, Share } from 'react-native';
import type { ConfirmationOptions, SystemUi } from '../dependencies/system';

function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: ConfirmationOptions): Promise<boolean> {
  return new Promise(resolve =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // On Android, the back button and a tap outside the dialog dismiss it.
      { cancelable: true, onDismiss: () => resolve(false) }
    )
  );
}

export const systemUi: SystemUi = {
  confirmAction,
  async shareText(text) {
    await Share.share({ message: text });
  },
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    );
  },
};
