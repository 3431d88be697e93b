import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { enterText, pressButton, pressControl } from '../support/actions';
import {
  createTestGeofence,
  fetchGeofences,
  launchAppWithBike,
  waitForNotifications,
} from '../support/alerts';
import { launchApp } from '../support/phone';
import { createPosition, createTestBike, ORIGIN } from '../support/server';

const SLIDER_WIDTH = 300;

async function openGeofences({ geofences = [], positions = undefined } = {}) {
  const { owner, bike } = await createTestBike({ positions });
  await Promise.all(
    geofences.map(fields => createTestGeofence(owner, bike, fields))
  );
  const phone = await launchApp(owner);
  await pressButton('Geofences');
  return { owner, bike, phone };
}

async function openNewGeofence(options = {}) {
  const context = await openGeofences(options);
  await pressButton('Add area');
  await enterText('Name', 'School');
  return context;
}

async function saveNewGeofence({ owner, bike }) {
  await pressButton('Save');
  await screen.findByRole('button', { name: /^School/ });
  return (await fetchGeofences(owner, bike))[0];
}

async function dragRadiusTo(x) {
  await act(async () =>
    fireEvent(screen.getByLabelText('Radius'), 'layout', {
      nativeEvent: { layout: { width: SLIDER_WIDTH } },
    })
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('radiusDrag'), [{ x }, { x }, { x }])
  );
}

describe('acceptance check 3: Geofence exit', () => {
  it('alerts and sets lastInside to false', async () => {
    const { phone, owner, tracker, bike } = await launchAppWithBike();
    await createTestGeofence(owner, bike);

    await tracker.sendPositions(createPosition({ northM: 200 }));

    await waitForNotifications(phone, ['geofence_exit']);
    await pressButton('Alerts, 1 unread');
    expect(await screen.findByText('Blue bike left Home')).toBeOnTheScreen();
    expect(await fetchGeofences(owner, bike)).toMatchObject([
      { lastInside: false },
    ]);
  });
});

describe('acceptance check 4: Geofence limit', () => {
  it('refuses the 21st geofence with the limit message', async () => {
    const { owner, bike } = await openNewGeofence({
      geofences: Array(20).fill({}),
    });

    await pressButton('Save');

    expect(
      await screen.findByText(
        'You can have up to 20 areas. Delete one to add another.'
      )
    ).toBeOnTheScreen();
    expect(await fetchGeofences(owner, bike)).toHaveLength(20);
  });
});

describe('the Map', () => {
  it('outlines each geofence', async () => {
    const { owner, bike } = await createTestBike();
    await createTestGeofence(owner, bike);

    await launchApp(owner);

    expect((await screen.findByTestId('mapCircle')).props).toMatchObject({
      center: ORIGIN,
      radiusM: 100,
    });
  });
});

describe('the geofence list', () => {
  it('has an empty state', async () => {
    await openGeofences();

    expect(await screen.findByText('No areas yet – add one')).toBeOnTheScreen();
  });

  it('shows which alerts are on', async () => {
    await openGeofences({ geofences: [{ notifyEnter: false }] });

    expect(
      await screen.findByLabelText(/^Home, .*Arrival off, Leaving on$/)
    ).toBeOnTheScreen();
  });
});

describe('the geofence editor', () => {
  it('saves a new geofence around the bike', async () => {
    const context = await openNewGeofence();

    expect(await saveNewGeofence(context)).toMatchObject({
      name: 'School',
      ...ORIGIN,
      lastInside: true,
    });
  });

  it('places the centre where the map is pressed', async () => {
    const context = await openNewGeofence();
    const center = { lat: 52.1, lon: 5.2 };

    fireEvent.press(screen.getByLabelText('Map of the area'), center);

    expect(await saveNewGeofence(context)).toMatchObject(center);
  });

  it.each([
    [-40, 50],
    [SLIDER_WIDTH / 2, 600],
    [SLIDER_WIDTH + 40, 5000],
  ])(
    'converts a drag to x = %i to a radius of %i m',
    async (x, expectedRadiusM) => {
      const context = await openNewGeofence();

      await dragRadiusTo(x);

      expect((await saveNewGeofence(context)).radiusM).toBe(expectedRadiusM);
    }
  );

  it.each([
    ['increment', '175 m'],
    ['decrement', '125 m'],
  ])(
    "applies a screen reader's %s action",
    async (actionName, expectedText) => {
      await openNewGeofence();

      fireEvent(screen.getByLabelText('Radius'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(
        await screen.findByRole('adjustable', { value: { text: expectedText } })
      ).toBeOnTheScreen();
    }
  );

  it.each([
    ['is blank', '  '],
    ['has 41 characters', 'x'.repeat(41)],
  ])('refuses a name that %s', async (_description, name) => {
    await openNewGeofence();
    await enterText('Name', name);

    await pressButton('Save');

    expect(
      await screen.findByText('Give this area a name of up to 40 characters.')
    ).toBeOnTheScreen();
  });

  it('requires a centre when the bike has no position', async () => {
    await openNewGeofence({ positions: [] });

    await pressButton('Save');

    expect(await screen.findByText(/^Tap the map first/)).toBeOnTheScreen();
  });

  it('updates an existing geofence', async () => {
    await openGeofences({ geofences: [{}] });
    await pressButton(/^Home, /);

    await pressControl('switch', 'Alert on leaving');
    await pressButton('Save');

    expect(
      await screen.findByLabelText(/^Home, .*Leaving off$/)
    ).toBeOnTheScreen();
  });

  it('deletes a geofence after confirmation', async () => {
    const { owner, bike } = await openGeofences({ geofences: [{}] });
    await pressButton(/^Home, /);

    await pressButton('Delete');

    await screen.findByText('No areas yet – add one');
    expect(await fetchGeofences(owner, bike)).toEqual([]);
  });

  it('keeps a geofence when the deletion is cancelled', async () => {
    const { phone } = await openGeofences({ geofences: [{}] });
    phone.systemUi.confirmAction.mockResolvedValue(false);
    await pressButton(/^Home, /);

    await pressButton('Delete');

    await phone.network.waitForRoundTrip();
    expect(phone.network.countRequests('DELETE')).toBe(0);
  });

  it('disables Save offline', async () => {
    const { phone } = await openNewGeofence();

    phone.network.setAirplaneMode(true);

    expect(
      await screen.findByRole('button', { name: 'Save', disabled: true })
    ).toBeOnTheScreen();
  });
});
