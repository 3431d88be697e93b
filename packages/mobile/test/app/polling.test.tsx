import { screen, waitFor } from '@testing-library/react-native';
import { findBikeMarker, pressButton } from '../support/actions';
import { captureIntervals } from '../support/intervals';
import { launchApp, waitUntilQueriesSettled } from '../support/phone';
import { createPosition, createTestBike } from '../support/server';

const POLL_INTERVAL_MS = 15_000;

async function openMap() {
  const runIntervals = captureIntervals(POLL_INTERVAL_MS);
  const { owner, tracker } = await createTestBike();
  const phone = await launchApp(owner);
  await findBikeMarker();

  /** Lets POLL_INTERVAL_MS pass, and returns the number of position requests that this caused. */
  async function countPollRequests() {
    await waitUntilQueriesSettled();
    const initialCount = phone.network.countRequests('/positions/latest');
    await runIntervals();
    await phone.network.waitForRoundTrip();
    return phone.network.countRequests('/positions/latest') - initialCount;
  }

  return { phone, tracker, runIntervals, countPollRequests };
}

describe('position polling', () => {
  it('shows a new position after 15 seconds', async () => {
    const { tracker, runIntervals } = await openMap();
    const position = createPosition({ northM: 10 });
    await tracker.sendPositions(position);

    await runIntervals();

    await waitFor(async () =>
      expect((await findBikeMarker()).props.location.lat).toBe(position.lat)
    );
  });

  it('sends one request for each interval', async () => {
    const { countPollRequests } = await openMap();

    expect(await countPollRequests()).toBe(1);
  });

  it('stops in the background', async () => {
    const { phone, countPollRequests } = await openMap();

    await phone.setAppState('background');

    expect(await countPollRequests()).toBe(0);
  });

  it('stops while another screen covers the Map', async () => {
    const { countPollRequests } = await openMap();

    await pressButton('Profile');
    await screen.findByText('Frame number');

    expect(await countPollRequests()).toBe(0);
  });
});
