import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  findBikeMarker,
  pressButton,
  signIn,
} from '../support/actions';
import { createPhone, launchApp } from '../support/phone';
import {
  createPosition,
  createTestBike,
  createTestOwner,
  createTestTracker,
  ORIGIN,
} from '../support/server';

function createPairingLink({ frameNumber, trackerCode }) {
  return `spokewatch://pair?frameNumber=${frameNumber}&trackerCode=${trackerCode}`;
}

async function submitPairingForm({ frameNumber, trackerCode }) {
  await enterText('Frame number', frameNumber);
  await enterText('Tracker code', trackerCode);
  await enterText('Nickname', 'Blue bike');
  await pressButton('Pair bike');
}

async function openScanner() {
  const phone = await launchApp(await createTestOwner());
  await pressButton('Scan QR code');
  return { phone, scanner: await screen.findByTestId('qrScanner') };
}

describe('acceptance check 1: New account', () => {
  it('opens Pair Bike, and a valid tracker code leads to the Map with the marker', async () => {
    const tracker = await createTestTracker();
    await tracker.sendPositions(createPosition());
    await launchApp();

    await signIn(`${randomUUID()}@spokewatch.test`);
    await screen.findByText('Pair your bike');
    await submitPairingForm(tracker);

    expect((await findBikeMarker()).props.location).toMatchObject(ORIGIN);
  });
});

describe('Pair Bike', () => {
  it('shows an error beside each empty field', async () => {
    await launchApp(await createTestOwner());

    await pressButton('Pair bike');

    expect(
      await screen.findAllByText(/^(Enter the|Give your bike)/)
    ).toHaveLength(3);
  });

  it('explains codes that match no tracker', async () => {
    await launchApp(await createTestOwner());

    await submitPairingForm({ frameNumber: 'UNKNOWN', trackerCode: 'UNKNOWN' });

    expect(await screen.findByText(/don't match a bike/)).toBeOnTheScreen();
  });

  it('explains that another account has the bike', async () => {
    const { tracker } = await createTestBike();
    await launchApp(await createTestOwner());

    await submitPairingForm(tracker);

    expect(await screen.findByText(/already paired/)).toBeOnTheScreen();
  });

  it('fills in both codes from a QR code', async () => {
    const { scanner } = await openScanner();

    fireEvent(
      scanner,
      'scan',
      createPairingLink({ frameNumber: 'SW-1', trackerCode: 'AB-12' })
    );

    expect(await screen.findByDisplayValue('SW-1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tracker code')).toHaveDisplayValue('AB-12');
  });

  it('explains a QR code that is not a pairing link', async () => {
    const { scanner } = await openScanner();

    fireEvent(scanner, 'scan', 'https://spokewatch.test');

    expect(
      await screen.findByText(/isn't a Spokewatch bike code/)
    ).toBeOnTheScreen();
  });

  it('links to the settings when the camera is denied', async () => {
    const { phone, scanner } = await openScanner();

    fireEvent(scanner, 'unavailable', 'permissionDenied');
    await pressButton(/Type the codes below.*Open settings/);

    expect(phone.systemUi.openSettings).toHaveBeenCalled();
  });

  it('mounts the scanner again after a denial, so that a permission granted in the settings applies', async () => {
    const { scanner } = await openScanner();
    fireEvent(scanner, 'unavailable', 'permissionDenied');

    await pressButton('Scan QR code');

    expect(await screen.findByTestId('qrScanner')).toBeOnTheScreen();
  });

  it('pairs and selects the bike whose link started the app', async () => {
    const { owner } = await createTestBike();
    const tracker = await createTestTracker();
    await tracker.sendPositions(createPosition());
    const phone = await createPhone(owner);

    phone.startApp(createPairingLink(tracker));
    await enterText('Nickname', 'Red bike');
    await pressButton('Pair bike');

    expect(await findBikeMarker('Red bike')).toBeOnTheScreen();
  });
});
