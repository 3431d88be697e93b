import { Alert, Appearance, Linking, Share } from 'react-native';
import { systemUi } from '../systemUi';

function openDialog(options = {}) {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = systemUi.confirmAction({
    title: 'Delete this ride?',
    message: "This can't be undone.",
    confirmLabel: 'Delete',
    ...options,
  });
  const [, , buttons, { onDismiss }] = alertSpy.mock.lastCall;
  return {
    result,
    dismissDialog: onDismiss,
    getButton: text => buttons.find(button => button.text === text),
  };
}

describe('confirmAction', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (label, expectedResult) => {
    const { result, getButton } = openDialog();

    getButton(label).onPress();

    expect(await result).toBe(expectedResult);
  });

  it('resolves to false when the dialog is dismissed', async () => {
    const { result, dismissDialog } = openDialog();

    dismissDialog();

    expect(await result).toBe(false);
  });

  it('styles the button of a destructive action', () => {
    const { getButton } = openDialog({ isDestructive: true });

    expect(getButton('Delete').style).toBe('destructive');
  });
});

it('shares text as the message, which both platforms support', async () => {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await systemUi.shareText('Follow my bike');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Follow my bike' });
});

it('rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(systemUi.openUrl('tel:112')).rejects.toThrow(
    'Unable to open URL'
  );
});

it("opens the app's settings", async () => {
  await systemUi.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'applies the appearance %s as the colour scheme %s',
  (appearance, expectedScheme) => {
    const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

    systemUi.setAppearance(appearance);

    expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
  }
);
