import { screen, waitFor } from '@testing-library/react-native';
import { findBikeMarker, pressButton } from '../support/actions';
import { createPhone, launchApp } from '../support/phone';
import { createTestBike, createTestOwner } from '../support/server';

const BANNER_TEXT = "You're offline";

describe('a cold start offline', () => {
  it('still has the cached fix after failed requests', async () => {
    const { owner } = await createTestBike();
    const phone = await launchApp(owner);
    await findBikeMarker();
    phone.network.setAirplaneMode(true);
    await phone.resumeApp();
    await phone.waitUntilCached('network_error');
    phone.terminateApp();

    phone.startApp();

    expect(await findBikeMarker()).toBeOnTheScreen();
  });

  it('offers a retry when nothing is cached', async () => {
    const { owner } = await createTestBike();
    const phone = await createPhone(owner);
    phone.network.setServerReachable(false);
    phone.startApp();
    await screen.findByText("Couldn't load your bikes");

    phone.network.setServerReachable(true);
    await pressButton('Try again');

    expect(await findBikeMarker()).toBeOnTheScreen();
  });
});

describe('a failed call', () => {
  async function failRequestsOnPairBike() {
    const phone = await launchApp(await createTestOwner());
    await screen.findByText('Pair your bike');
    phone.network.setServerReachable(false);
    await phone.resumeApp();
    await screen.findByText(BANNER_TEXT);
    return phone;
  }

  it('shows the banner and disables writes', async () => {
    await failRequestsOnPairBike();

    expect(screen.getByRole('button', { name: 'Pair bike' })).toBeDisabled();
  });

  it('clears the banner by itself once the server answers', async () => {
    const phone = await failRequestsOnPairBike();

    phone.network.setServerReachable(true);

    await waitFor(() =>
      expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen()
    );
  });
});
