import { screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  findBikeMarker,
  pressButton,
  readLatestPasscode,
  requestPasscode,
  signIn,
  signOut,
} from '../support/actions';
import { createPhone, launchApp } from '../support/phone';
import { createTestBike, createTestOwner } from '../support/server';

describe('signing in', () => {
  it('leads an owner with a bike to the Map', async () => {
    const { owner } = await createTestBike();
    await launchApp();

    await signIn(owner.email);

    expect(await findBikeMarker()).toBeOnTheScreen();
  });

  it('shows an error beside an invalid email', async () => {
    await launchApp();

    await enterText('Email', 'owner');
    await pressButton('Send code');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  it('explains a wrong passcode', async () => {
    const { email } = await createTestOwner();
    await launchApp();
    await requestPasscode(email);

    await enterText('8-digit code', '00000000');

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  it('accepts a resent passcode', async () => {
    const { owner } = await createTestBike();
    await launchApp();
    await requestPasscode(owner.email);

    await pressButton('Send a new code');
    await screen.findByText(/A new code is on its way/);
    await enterText('8-digit code', await readLatestPasscode(owner.email));

    expect(await findBikeMarker()).toBeOnTheScreen();
  });

  it('keeps the token out of the cache storage', async () => {
    const { owner, bike } = await createTestBike();
    const phone = await launchApp();

    await signIn(owner.email);
    await phone.waitUntilCached(bike.id);

    expect(phone.cacheStorage.getAllText()).not.toContain(
      await phone.tokenStorage.readToken()
    );
  });
});

describe('a process that starts while the token is unreadable', () => {
  it('restores the session when the app enters the foreground', async () => {
    const { owner } = await createTestBike();
    const phone = await createPhone(owner);
    jest
      .spyOn(phone.tokenStorage, 'readToken')
      .mockRejectedValueOnce(new Error('The device is locked'));
    phone.startApp();
    await screen.findByRole('button', { name: 'Send code' });

    await phone.resumeApp();

    expect(await findBikeMarker()).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('revokes the session on the server', async () => {
    const { owner } = await createTestBike();
    await launchApp(owner);

    await signOut();

    await waitFor(() =>
      expect(owner.sendRequest('GET', '/me')).rejects.toThrow('returned 401')
    );
  });

  it('erases the token and the cache, also offline', async () => {
    const { owner, bike } = await createTestBike();
    const phone = await launchApp(owner);
    await phone.waitUntilCached(bike.id);
    phone.network.setAirplaneMode(true);

    await signOut();

    expect(await phone.tokenStorage.readToken()).toBeNull();
    expect(phone.cacheStorage.getAllText()).not.toContain(bike.id);
  });

  it('happens on a 401', async () => {
    const { owner } = await createTestBike();
    const phone = await launchApp(owner);
    await findBikeMarker();

    await owner.sendRequest('POST', '/auth/sign-out');
    await phone.resumeApp();

    expect(
      await screen.findByRole('button', { name: 'Send code' })
    ).toBeOnTheScreen();
  });
});
