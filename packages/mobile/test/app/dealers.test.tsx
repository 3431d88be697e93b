import { offsetCoordinates } from '@spokewatch/shared';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enterText, pressButton } from '../support/actions';
import { createPhone } from '../support/phone';
import { createTestBike, ORIGIN, runQuery } from '../support/server';

const AVAILABLE = { status: 'available', location: ORIGIN };
const DENIED = { status: 'denied' };
const UNAVAILABLE = { status: 'unavailable' };

const NEAREST_NAMES = ['Wielhuis', 'De Spaak', 'Rheinspeiche'];
const DEALERS = [
  {
    name: 'De Spaak',
    city: 'Utrecht',
    ...offsetCoordinates(ORIGIN, { northM: 2500 }),
  },
  {
    name: 'Wielhuis',
    city: 'Utrecht',
    lat: 52.094,
    lon: 5.12,
    address: 'Biltstraat 1',
    phone: '+31 30 000 0101',
  },
  { name: 'Rheinspeiche', city: 'Köln', lat: 50.94, lon: 6.94 },
  ...Array.from({ length: 200 }, (_, index) => ({
    name: `Radladen ${index}`,
    city: 'Wien',
    lat: 48.2,
    lon: 16.37,
  })),
];

// Dealers belong to no owner, so the test runs of both platforms share these rows.
beforeAll(() =>
  runQuery(
    `INSERT INTO dealers (id, opens_at, name, city, lat, lon, address, phone)
     SELECT gen_random_uuid(), '09:00', * FROM json_to_recordset($1)
       AS dealer(name text, city text, lat float8, lon float8, address text, phone text)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(DEALERS)]
  )
);

async function openDealers(locationResult) {
  const { owner } = await createTestBike();
  const phone = await createPhone(owner);
  phone.geolocation.getCurrentLocation.mockResolvedValue(locationResult);
  phone.startApp();
  await pressButton('Dealers');
  await screen.findByText('Wielhuis');
  return phone;
}

function listDealerNames() {
  return screen
    .getAllByHintText('Shows this dealer on the map')
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

function expectFirstDealers(expectedNames) {
  return waitFor(() =>
    expect(listDealerNames().slice(0, expectedNames.length)).toEqual(
      expectedNames
    )
  );
}

describe('Dealers with location granted', () => {
  it('lists the nearest dealer first', async () => {
    await openDealers(AVAILABLE);

    await expectFirstDealers(NEAREST_NAMES);
  });

  it('shows the distance, address and opening hours', async () => {
    await openDealers(AVAILABLE);

    expect(
      screen.getByLabelText(
        'Wielhuis, 445 m, Biltstraat 1, Utrecht, Opens at 09:00'
      )
    ).toBeOnTheScreen();
  });

  it('draws markers for the phone and only 40 dealers', async () => {
    await openDealers(AVAILABLE);

    const map = within(screen.getByLabelText('Map of dealers'));

    expect(map.getAllByTestId('mapMarker')).toHaveLength(41);
  });

  it('moves the dealer of a pressed marker to the top of the list', async () => {
    await openDealers(AVAILABLE);

    fireEvent.press(screen.getByLabelText('Rheinspeiche'));

    await expectFirstDealers(['Rheinspeiche', 'Wielhuis', 'De Spaak']);
  });

  it("opens directions in the platform's map app", async () => {
    const phone = await openDealers(AVAILABLE);

    await pressButton('Directions to Wielhuis');

    expect(phone.systemUi.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=52.094000,5.120000',
        android: 'geo:0,0?q=52.094000,5.120000(Wielhuis)',
      })
    );
  });

  it('calls a dealer', async () => {
    const phone = await openDealers(AVAILABLE);

    await pressButton('Call Wielhuis');

    expect(phone.systemUi.openUrl).toHaveBeenCalledWith('tel:+31300000101');
  });

  it.each([
    ['Directions to Wielhuis', /We couldn't open a map app/],
    ['Call Wielhuis', /The number is \+31 30 000 0101/],
  ])('explains when no app handles %s', async (buttonName, expectedMessage) => {
    const phone = await openDealers(AVAILABLE);
    phone.systemUi.openUrl.mockRejectedValue(new Error('No app handles url'));

    await pressButton(buttonName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('lists the cached dealers after a cold start offline', async () => {
    const phone = await openDealers(AVAILABLE);
    await phone.waitUntilCached('Wielhuis');
    phone.terminateApp();
    phone.network.setAirplaneMode(true);

    phone.startApp();
    await pressButton('Dealers');

    await expectFirstDealers(NEAREST_NAMES);
  });
});

describe('acceptance check 11: Dealers without location', () => {
  it('lists the dealers of a typed town', async () => {
    await openDealers(DENIED);

    await enterText('Town', 'utrecht');

    await waitFor(() =>
      expect(listDealerNames()).toEqual(['De Spaak', 'Wielhuis'])
    );
  });
});

describe('Dealers with location denied', () => {
  it('moves the map to the typed town', async () => {
    const phone = await openDealers(DENIED);

    await enterText('Town', 'koln');

    await waitFor(() =>
      expect(phone.map.camera.showRegion).toHaveBeenLastCalledWith(
        expect.objectContaining({ lat: 50.94, lon: 6.94 })
      )
    );
  });

  it('offers the towns that have a dealer when nothing matches', async () => {
    await openDealers(DENIED);
    await enterText('Town', 'Atlantis');
    await screen.findByText(/No dealer in that town/);

    await pressButton('Köln');

    await waitFor(() => expect(listDealerNames()).toEqual(['Rheinspeiche']));
  });

  it('offers a retry when the search fails', async () => {
    const phone = await openDealers(DENIED);
    phone.network.setServerReachable(false);

    await enterText('Town', 'koln');

    await screen.findByText("Couldn't load dealers");
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('links to the system settings', async () => {
    const phone = await openDealers(DENIED);

    await pressButton(/Open settings$/);

    expect(phone.systemUi.openSettings).toHaveBeenCalled();
  });

  it('replaces the town search with the nearest dealers once location is granted in settings', async () => {
    const phone = await openDealers(DENIED);
    await enterText('Town', 'Atlantis');
    await screen.findByText(/No dealer in that town/);

    phone.geolocation.getCurrentLocation.mockResolvedValue(AVAILABLE);
    await phone.resumeApp();

    await expectFirstDealers(NEAREST_NAMES);
    expect(screen.queryByLabelText('Town')).not.toBeOnTheScreen();
  });
});

describe('Dealers with location unavailable', () => {
  it('shows the town field', async () => {
    await openDealers(UNAVAILABLE);

    expect(screen.getByLabelText('Town')).toBeOnTheScreen();
  });

  it('sorts by distance after a successful retry', async () => {
    const phone = await openDealers(UNAVAILABLE);
    phone.geolocation.getCurrentLocation.mockResolvedValue(AVAILABLE);

    await pressButton(/Try again$/);

    await expectFirstDealers(NEAREST_NAMES);
  });
});
