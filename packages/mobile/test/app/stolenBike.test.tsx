import { screen, waitFor } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../src/config/timing';
import { pressButton } from '../support/actions';
import { changeCaseStatus, createTestCase } from '../support/insurance';
import { captureIntervals } from '../support/intervals';
import { launchApp } from '../support/phone';

describe('a stolen bike whose case the partner closes', () => {
  it('loses its notice on the open Map after a recovery', async () => {
    const runIntervals = captureIntervals(POLL_INTERVAL_MS);
    const { owner, bikeCase } = await createTestCase();
    await launchApp(owner);
    await screen.findByText(/^Reported stolen/);

    await changeCaseStatus(bikeCase, 'closed', 'recovered');
    await runIntervals();

    await waitFor(() =>
      expect(screen.queryByText(/^Reported stolen/)).not.toBeOnTheScreen()
    );
  });

  it('can be unpaired after it was not recovered', async () => {
    const { owner, bikeCase } = await createTestCase();
    await changeCaseStatus(bikeCase, 'closed', 'not_recovered');
    await launchApp(owner);

    await pressButton('Profile');
    await pressButton('Unpair this bike');

    await waitFor(async () =>
      expect(await owner.sendRequest('GET', '/bikes')).toEqual({ items: [] })
    );
  });
});
