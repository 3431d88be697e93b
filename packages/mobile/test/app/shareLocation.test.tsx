import { act, screen } from '@testing-library/react-native';
import { findBikeMarker, pressButton, pressControl } from '../support/actions';
import { launchApp } from '../support/phone';
import { createTestBike, ORIGIN, sendApiRequest } from '../support/server';

const EMPTY_STATE_PATTERN = /You aren't sharing this bike/;

async function openShareLocation() {
  const { owner } = await createTestBike();
  const phone = await launchApp(owner);
  await pressButton('Share');
  await screen.findByText(EMPTY_STATE_PATTERN);
  return { phone, owner };
}

/** Creates a one-hour link, and reads its token from the share sheet's text. */
async function createLink() {
  const { phone, owner } = await openShareLocation();
  await pressButton('Create link');
  await screen.findByRole('button', { name: /^Send again/ });
  const [sharedText] = phone.systemUi.shareText.mock.lastCall;
  const token = sharedText.split('https://api.spokewatch.test/s/')[1];
  return { phone, owner, sharedText, token };
}

function fetchSharedPosition(token) {
  return sendApiRequest('', 'GET', `/s/${token}/position`);
}

describe('Share Location', () => {
  it('opens the share sheet with a working link', async () => {
    const { token } = await createLink();

    expect((await fetchSharedPosition(token)).position).toMatchObject(ORIGIN);
  });

  it.each([
    ['1 hour', '1 h left'],
    ['24 hours', '24 h left'],
    ['7 days', '7 days left'],
  ])(
    'lists a link for %s with its remaining time',
    async (duration, expectedText) => {
      await openShareLocation();

      await pressControl('radio', duration);
      await pressButton('Create link');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('sends the same link again', async () => {
    const { phone, sharedText } = await createLink();

    await pressButton(/^Send again/);

    expect(phone.systemUi.shareText.mock.calls).toEqual([
      [sharedText],
      [sharedText],
    ]);
  });

  it('keeps the token out of the persisted cache', async () => {
    const { phone, token } = await createLink();

    await phone.waitUntilCached('"revoked"');

    expect(phone.cacheStorage.getAllText()).not.toContain(token);
  });

  it('ends a link on Revoke', async () => {
    const { token } = await createLink();

    await pressButton(/^Revoke/);

    await screen.findByText(EMPTY_STATE_PATTERN);
    await expect(fetchSharedPosition(token)).rejects.toThrow('returned 410');
  });

  it('keeps a link when the confirmation is cancelled', async () => {
    const { phone } = await createLink();
    phone.systemUi.confirmAction.mockResolvedValue(false);

    await pressButton(/^Revoke/);

    await phone.network.waitForRoundTrip();
    expect(phone.network.countRequests('DELETE /shares')).toBe(0);
  });

  it('removes a link that was revoked on another phone', async () => {
    const { phone, owner } = await createLink();
    const { items } = await owner.sendRequest('GET', '/shares');
    await owner.sendRequest('DELETE', `/shares/${items[0].id}`);

    await phone.resumeApp();

    expect(await screen.findByText(EMPTY_STATE_PATTERN)).toBeOnTheScreen();
  });

  it('keeps the link listed and explains a failed revocation', async () => {
    const { phone } = await createLink();
    phone.systemUi.confirmAction.mockImplementation(async () => {
      phone.network.setServerReachable(false);
      return true;
    });

    await pressButton(/^Revoke/);

    expect(
      await screen.findByText(/We can't reach Spokewatch/)
    ).toBeOnTheScreen();
    expect(screen.getByText(/ left$/)).toBeOnTheScreen();
  });

  it('disables creating and revoking offline', async () => {
    const { phone } = await createLink();

    await act(async () => phone.network.setAirplaneMode(true));

    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Revoke/ })).toBeDisabled();
  });
});

describe('acceptance check 12: Offline phone', () => {
  it('shows the cached fix and the banner on the Map, and disables Share', async () => {
    const { owner } = await createTestBike();
    const phone = await launchApp(owner);
    await phone.waitUntilCached('trackerOnline');
    phone.terminateApp();

    phone.network.setAirplaneMode(true);
    phone.startApp();

    expect((await findBikeMarker()).props.location).toMatchObject(ORIGIN);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});
