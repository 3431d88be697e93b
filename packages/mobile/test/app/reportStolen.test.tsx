import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, findBikeMarker, pressButton } from '../support/actions';
import {
  backdatePolicy,
  changeCaseStatus,
  createInsuredBike,
  createTestCase,
  listCases,
} from '../support/insurance';
import { captureIntervals } from '../support/intervals';
import { launchApp } from '../support/phone';
import { createTestBike, ORIGIN } from '../support/server';

const POLL_INTERVAL_MS = 15_000;
const UPSELL_TEXT = 'Recovery needs insurance';
const PICKED_LOCATION = { lat: 52.37, lon: 4.89 };

async function openReportStolen(owner) {
  const phone = await launchApp(owner);
  await pressButton('Report stolen');
  return phone;
}

function findSubmittedStep() {
  return screen.findByLabelText(/^Submitted, /);
}

async function sendReport() {
  await pressButton('Send report');
  await findSubmittedStep();
}

async function openTheftCase(owner) {
  const phone = await launchApp(owner);
  await pressButton('Theft case');
  await findSubmittedStep();
  return phone;
}

/** The Map stays mounted below Report Stolen. */
function queryMapStolenNotice() {
  return screen.queryByText(/^Reported stolen/, {
    includeHiddenElements: true,
  });
}

describe('acceptance check 8: Theft report without cover', () => {
  it('shows the upsell and creates no case', async () => {
    const { owner } = await createTestBike();

    await openReportStolen(owner);

    expect(await screen.findByText(UPSELL_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Send report')).not.toBeOnTheScreen();
    expect(await listCases(owner)).toEqual([]);
  });

  it('links to Insurance', async () => {
    await openReportStolen((await createTestBike()).owner);

    await pressButton('See plans');

    expect(await screen.findByRole('radio', { name: /^Theft/ })).toBeChecked();
  });
});

describe('acceptance check 9: Theft report with cover', () => {
  async function reportInsuredBike() {
    const { owner, bike } = await createInsuredBike('theft');
    const phone = await openReportStolen(owner);
    await sendReport();
    return { owner, bike, phone };
  }

  it('shows the case as submitted', async () => {
    await reportInsuredBike();

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accepted, not yet')).toBeOnTheScreen();
  });

  it('shows the bike as stolen on the Map', async () => {
    await reportInsuredBike();

    await waitFor(() => expect(queryMapStolenNotice()).toBeOnTheScreen());
  });

  it('disables Unpair, with the reason', async () => {
    const { phone } = await reportInsuredBike();
    phone.terminateApp();
    phone.startApp();

    await pressButton('Profile');

    expect(
      await screen.findByText(/until its theft case is closed/)
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Unpair this bike' })
    ).toBeDisabled();
  });

  it('refuses a direct call to unpair', async () => {
    const { owner, bike } = await reportInsuredBike();

    await expect(
      owner.sendRequest('POST', `/bikes/${bike.id}/unpair`)
    ).rejects.toThrow(/409.*theft_case_open/);
  });
});

describe('the theft report form', () => {
  it("sends the bike's last position and the typed details", async () => {
    const { owner } = await createInsuredBike();
    await openReportStolen(owner);
    await enterText('Police report number (optional)', 'PL-123');
    await enterText('Notes (optional)', 'Red bell');

    await sendReport();

    expect(await listCases(owner)).toMatchObject([
      { kind: 'stolen', ...ORIGIN, policeRef: 'PL-123', notes: 'Red bell' },
    ]);
  });

  it("never asks for the phone's location", async () => {
    const phone = await openReportStolen((await createInsuredBike()).owner);

    await sendReport();

    expect(phone.geolocation.getCurrentLocation).not.toHaveBeenCalled();
  });

  it('sends a location picked on the map for a bike with no fix', async () => {
    const { owner } = await createInsuredBike('theft', { positions: [] });
    await openReportStolen(owner);
    await pressButton('Choose on the map');
    fireEvent.press(await screen.findByTestId('mapView'), PICKED_LOCATION);
    await pressButton('Use this place');

    await sendReport();

    expect(await listCases(owner)).toMatchObject([PICKED_LOCATION]);
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const phone = await openReportStolen((await createInsuredBike()).owner);
    phone.systemUi.confirmAction.mockResolvedValue(false);

    await pressButton('Send report');
    await waitFor(() =>
      expect(phone.systemUi.confirmAction).toHaveBeenCalled()
    );
    await phone.network.waitForRoundTrip();

    expect(phone.network.countRequests('POST /cases')).toBe(0);
  });
});

describe('a 403 for a theft report', () => {
  async function sendReportAfterLapse() {
    const { owner, policy } = await createInsuredBike();
    const phone = await openReportStolen(owner);
    await enterText('Notes (optional)', 'Red bell');
    await backdatePolicy(policy, 400);
    await pressButton('Send report');
    return { phone, policy };
  }

  it('shows the upsell', async () => {
    await sendReportAfterLapse();

    expect(await screen.findByText(UPSELL_TEXT)).toBeOnTheScreen();
  });

  it('keeps the typed notes until the bike has cover again', async () => {
    const { phone, policy } = await sendReportAfterLapse();
    await phone.waitUntilCached('lapsed');

    await backdatePolicy(policy, -400);
    await phone.resumeApp();

    expect(await screen.findByDisplayValue('Red bell')).toBeOnTheScreen();
  });
});

describe('Report Stolen offline, with no policies cached', () => {
  async function openOffline() {
    const { owner, bike } = await createInsuredBike();
    const phone = await launchApp(owner);
    await findBikeMarker();
    phone.network.setAirplaneMode(true);
    await pressButton('Report stolen');
    await screen.findByText('Send report');
    return { phone, bike };
  }

  it('disables Send report', async () => {
    await openOffline();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('shares the police summary with the cached position', async () => {
    const { phone, bike } = await openOffline();

    await pressButton('Share with the police');

    expect(phone.systemUi.shareText).toHaveBeenCalledWith(
      expect.stringContaining(
        `Frame number: ${bike.frameNumber}\nLast GPS position: 52.09000, 5.12000\nRecorded: `
      )
    );
  });
});

describe('the police summary', () => {
  it('is shared without insurance, and creates no case', async () => {
    const phone = await openReportStolen((await createTestBike()).owner);
    await screen.findByText(UPSELL_TEXT);

    await pressButton('Share with the police');
    await phone.network.waitForRoundTrip();

    expect(phone.systemUi.shareText).toHaveBeenCalledTimes(1);
    expect(phone.network.countRequests('POST /cases')).toBe(0);
  });
});

describe('a theft case', () => {
  it("shows the partner's status change after 15 seconds", async () => {
    const runIntervals = captureIntervals(POLL_INTERVAL_MS);
    const { owner, bikeCase } = await createTestCase();
    await openTheftCase(owner);
    await changeCaseStatus(bikeCase, 'in_progress');

    await runIntervals();

    expect(
      await screen.findByText('The recovery team is looking for your bike.')
    ).toBeOnTheScreen();
  });

  it("clears the Map's notice when the partner recovers the bike", async () => {
    const runIntervals = captureIntervals(POLL_INTERVAL_MS);
    const { owner, bikeCase } = await createTestCase();
    await openTheftCase(owner);
    await changeCaseStatus(bikeCase, 'closed', 'recovered');

    await runIntervals();

    await waitFor(() => expect(queryMapStolenNotice()).not.toBeOnTheScreen());
  });

  it('stays visible after the policy has lapsed', async () => {
    const { owner, policy } = await createTestCase();
    await backdatePolicy(policy, 400);

    const phone = await openTheftCase(owner);
    await phone.waitUntilCached('lapsed');

    expect(screen.getByText('I found my bike')).toBeOnTheScreen();
  });

  it('accepts the police report number later', async () => {
    const { owner } = await createTestCase();
    await openTheftCase(owner);
    await pressButton('Police report number, Add');
    await enterText('Police report number (optional)', 'PL-123');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', {
        name: 'Police report number, PL-123',
      })
    ).toBeOnTheScreen();
  });

  it('is withdrawn by "I found my bike"', async () => {
    const { owner } = await createTestCase();
    await openTheftCase(owner);

    await pressButton('I found my bike');

    expect(
      await screen.findByText(/^This case was withdrawn/)
    ).toBeOnTheScreen();
    await waitFor(() => expect(queryMapStolenNotice()).not.toBeOnTheScreen());
  });

  it('stays open when the withdrawal is not confirmed', async () => {
    const phone = await openTheftCase((await createTestCase()).owner);
    phone.systemUi.confirmAction.mockResolvedValue(false);

    await pressButton('I found my bike');
    await phone.network.waitForRoundTrip();

    expect(phone.network.countRequests('/withdraw')).toBe(0);
  });

  it('can be followed by a new report once it is closed', async () => {
    const { owner, bikeCase } = await createTestCase();
    await changeCaseStatus(bikeCase, 'closed', 'recovered');
    await openReportStolen(owner);

    await pressButton('Make a new report');
    await sendReport();

    expect(await listCases(owner)).toMatchObject([
      { status: 'submitted' },
      { status: 'closed' },
    ]);
  });
});
