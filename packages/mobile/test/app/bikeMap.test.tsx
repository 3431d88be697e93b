import { MINUTE_MS } from '@spokewatch/shared';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { lightColors } from '../../src/theme/colors';
import { findBikeMarker, pressButton, pressControl } from '../support/actions';
import { launchApp } from '../support/phone';
import { createPosition, createTestBike } from '../support/server';

async function openMap(positions?) {
  const { owner, tracker } = await createTestBike({ positions });
  return { phone: await launchApp(owner), tracker };
}

async function moveBike({ phone, tracker }) {
  const position = createPosition({ northM: 100, speedKmh: 18 });
  await tracker.sendPositions(position);
  await phone.resumeApp();
  await screen.findByText(/Moving at 18 km\/h/);
  return position;
}

describe('the Map', () => {
  it('shows when the bike was last seen', async () => {
    await openMap([createPosition({ ageMs: 5 * MINUTE_MS })]);

    expect(
      await screen.findByText('Parked · Last seen 5 min ago')
    ).toBeOnTheScreen();
  });

  it('shows the battery level', async () => {
    await openMap([createPosition({ batteryPct: 80 })]);

    expect(await screen.findByLabelText('Battery 80%')).toBeOnTheScreen();
  });

  it.each([
    [28, 'accent'],
    [31, 'stale'],
  ])(
    'draws a fix that is %i minutes old in the %s colour',
    async (ageMinutes, expectedColor) => {
      await openMap([createPosition({ ageMs: ageMinutes * MINUTE_MS })]);

      const symbol = within(await findBikeMarker()).getByTestId('markerSymbol');

      expect(symbol).toHaveStyle({
        backgroundColor: lightColors[expectedColor],
      });
    }
  );

  it('shows the age on the marker of a stale fix', async () => {
    await openMap([createPosition({ ageMs: 45 * MINUTE_MS })]);

    expect(await findBikeMarker()).toHaveTextContent('45 min ago');
  });

  it('explains a bike with no fix yet', async () => {
    await openMap([]);

    expect(await screen.findByText(/No location yet/)).toBeOnTheScreen();
  });

  it('shows a badge while the tracker is offline', async () => {
    await openMap([]);

    expect(await screen.findByText('Tracker offline')).toBeOnTheScreen();
  });

  it('follows the bike', async () => {
    const context = await openMap();
    await findBikeMarker();

    const { lat } = await moveBike(context);

    await waitFor(() =>
      expect(context.phone.map.camera.moveCenter).toHaveBeenLastCalledWith(
        expect.objectContaining({ lat })
      )
    );
  });

  it('stops following after the owner moves the map', async () => {
    const context = await openMap();
    await findBikeMarker();

    fireEvent(screen.getByTestId('mapView'), 'userGesture');
    await moveBike(context);

    expect(context.phone.map.camera.moveCenter).not.toHaveBeenCalled();
  });

  it('returns to the bike with the recentre button', async () => {
    const context = await openMap();
    await findBikeMarker();
    fireEvent(screen.getByTestId('mapView'), 'userGesture');
    const { lat } = await moveBike(context);

    await pressButton('Centre on bike');

    expect(context.phone.map.camera.showRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ lat })
    );
  });

  it('re-renders the marker and status for a new position, and not the screen', async () => {
    const context = await openMap();
    await findBikeMarker();
    context.phone.map.onMapRender.mockClear();

    const { lat } = await moveBike(context);

    expect((await findBikeMarker()).props.location.lat).toBe(lat);
    expect(context.phone.map.onMapRender).not.toHaveBeenCalled();
  });

  it('switches between the bikes of an owner', async () => {
    const { owner } = await createTestBike();
    await createTestBike({ owner, nickname: 'Cargo bike' });
    await launchApp(owner);

    await pressButton('Blue bike, switch bike');
    await pressControl('radio', /Cargo bike/);

    expect(await findBikeMarker('Cargo bike')).toBeOnTheScreen();
  });
});
