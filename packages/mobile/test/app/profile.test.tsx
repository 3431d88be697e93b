import { screen, waitFor } from '@testing-library/react-native';
import { darkColors } from '../../src/theme/colors';
import {
  enterText,
  findBikeMarker,
  pressButton,
  pressControl,
} from '../support/actions';
import { launchApp } from '../support/phone';
import { createTestBike, createTestOwner, runQuery } from '../support/server';

async function openProfile() {
  const { owner, bike } = await createTestBike();
  const phone = await launchApp(owner);
  await findBikeMarker();
  await pressButton('Profile');
  return { owner, bike, phone };
}

function findSignInScreen() {
  return screen.findByRole('button', { name: 'Send code' });
}

describe('Profile', () => {
  it('shows the frame number of the bike', async () => {
    const { bike } = await openProfile();

    expect(await screen.findByText(bike.frameNumber)).toBeOnTheScreen();
  });

  it('saves a weight typed with a decimal comma', async () => {
    const { owner } = await openProfile();

    await pressButton(/^Weight/);
    await enterText('Weight in kg', '82,5');
    await pressButton('Save');

    expect(await screen.findByText(/82.5 kg/)).toBeOnTheScreen();
    expect(await owner.sendRequest('GET', '/me')).toMatchObject({
      weightKg: 82.5,
    });
  });

  it('shows an error beside a weight that is out of range', async () => {
    await openProfile();

    await pressButton(/^Weight/);
    await enterText('Weight in kg', '825');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a weight between 20 and 300 kg.')
    ).toBeOnTheScreen();
  });

  it('renames the bike', async () => {
    await openProfile();

    await pressButton('Nickname, Blue bike');
    await enterText('Nickname', 'Red bike');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Nickname, Red bike' })
    ).toBeOnTheScreen();
  });

  it('keeps the dark appearance after a restart', async () => {
    const { phone } = await openProfile();

    await pressControl('radio', 'Dark');
    phone.terminateApp();
    phone.startApp();

    expect(await screen.findByText('Blue bike')).toHaveStyle({
      color: darkColors.text,
    });
  });

  it('unpairs the bike', async () => {
    const { owner } = await openProfile();

    await pressButton('Unpair this bike');

    await waitFor(() =>
      expect(screen.queryByText('Unpair this bike')).not.toBeOnTheScreen()
    );
    expect(await owner.sendRequest('GET', '/bikes')).toEqual({ items: [] });
  });

  it('signs out the other phones too', async () => {
    const { owner } = await openProfile();
    const otherSession = await createTestOwner(owner.email);

    await pressButton('Sign out everywhere');
    await findSignInScreen();

    await expect(otherSession.sendRequest('GET', '/me')).rejects.toThrow(
      'returned 401'
    );
  });

  it('deletes the account', async () => {
    const { owner } = await openProfile();

    await pressButton('Delete account');
    await findSignInScreen();

    expect(
      await runQuery('SELECT id FROM users WHERE id = $1', [owner.id])
    ).toEqual([]);
  });

  it.each([
    ['Unpair this bike', '/unpair'],
    ['Delete account', 'DELETE /me'],
  ])(
    'sends nothing when the confirmation of "%s" is cancelled',
    async (label, requestText) => {
      const { phone } = await openProfile();
      phone.systemUi.confirmAction.mockResolvedValue(false);

      await pressButton(label);
      await phone.network.waitForRoundTrip();

      expect(phone.network.countRequests(requestText)).toBe(0);
    }
  );
});
