import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../support/actions';
import {
  createInsuredBike,
  createTestCase,
  listCases,
} from '../support/insurance';
import { launchApp } from '../support/phone';
import { ORIGIN } from '../support/server';

const UPSELL_TEXT = 'Assistance needs Comprehensive cover';
const PHONE_LOCATION = { lat: 52.37, lon: 4.89 };

async function openAssistance(
  owner,
  locationResult = { status: 'available', location: PHONE_LOCATION }
) {
  const phone = await launchApp(owner);
  phone.geolocation.getCurrentLocation.mockResolvedValue(locationResult);
  await pressButton('Assistance');
  return phone;
}

async function openForm(locationResult?) {
  const { owner } = await createInsuredBike('comprehensive');
  return { owner, phone: await openAssistance(owner, locationResult) };
}

async function openUpsell() {
  const { owner } = await createInsuredBike('theft');
  const phone = await openAssistance(owner);
  await screen.findByText(UPSELL_TEXT);
  return phone;
}

async function requestHelp() {
  await pressButton('Request help');
  await screen.findByLabelText(/^Submitted, /);
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Request help' });
}

describe('acceptance check 10: Assistance without comprehensive cover', () => {
  it('shows the upsell in place of the form', async () => {
    await openUpsell();

    expect(screen.getByText(UPSELL_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Request help')).not.toBeOnTheScreen();
  });

  it('refuses a direct call to the API', async () => {
    const { owner, bike } = await createInsuredBike('theft');

    await expect(
      owner.sendRequest('POST', '/cases', {
        bikeId: bike.id,
        kind: 'breakdown',
        ...ORIGIN,
      })
    ).rejects.toThrow(/403.*insurance_required/);
  });
});

describe("Assistance's upsell", () => {
  it("does not ask for the phone's location", async () => {
    const phone = await openUpsell();

    expect(phone.geolocation.getCurrentLocation).not.toHaveBeenCalled();
  });

  it('still offers the emergency number', async () => {
    const phone = await openUpsell();

    await pressButton(/^Call 112/);

    expect(phone.systemUi.openUrl).toHaveBeenCalledWith('tel:112');
  });
});

describe('the assistance form', () => {
  it.each([
    ['breakdown', /^Breakdown/],
    ['theft_assist', /^Theft/],
    ['accident', /^Accident/],
  ])("sends a %s case with the phone's location", async (kind, optionName) => {
    const { owner } = await openForm();
    await pressControl('radio', optionName);

    await requestHelp();

    expect(await listCases(owner)).toMatchObject([{ kind, ...PHONE_LOCATION }]);
  });

  it('sends the callback number', async () => {
    const { owner } = await openForm();
    await pressControl('radio', /^Breakdown/);
    await enterText('Callback number (optional)', '+31 6 1234 5678');

    await requestHelp();

    expect(await listCases(owner)).toMatchObject([
      { callbackPhone: '+31 6 1234 5678' },
    ]);
  });

  it('explains an invalid callback number', async () => {
    await openForm();
    await pressControl('radio', /^Breakdown/);
    await enterText('Callback number (optional)', '12');

    await pressButton('Request help');

    expect(
      await screen.findByText('Enter a phone number, or leave this empty.')
    ).toBeOnTheScreen();
  });

  it('advises the emergency number first for an accident', async () => {
    await openForm();

    await pressControl('radio', /^Accident/);

    expect(
      screen.getByText(/call the emergency services first/)
    ).toBeOnTheScreen();
  });

  it.each(['denied', 'unavailable'])(
    "offers the bike's last fix when the phone's location is %s",
    async status => {
      const { owner } = await openForm({ status });
      await pressControl('radio', /^Breakdown/);
      await screen.findByText(/We can send your bike's last location instead/);

      await requestHelp();

      expect(await listCases(owner)).toMatchObject([ORIGIN]);
    }
  );

  it('needs a picked location when neither the phone nor the bike has one', async () => {
    const { owner } = await createInsuredBike('comprehensive', {
      positions: [],
    });
    await openAssistance(owner, { status: 'denied' });

    await pressControl('radio', /^Breakdown/);

    expect(
      await screen.findByText(/Choose where you are on the map/)
    ).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const { phone } = await openForm();
    await pressControl('radio', /^Breakdown/);

    phone.network.setAirplaneMode(true);

    await screen.findByText("You're offline");
    expect(getSubmitButton()).toBeDisabled();
  });
});

describe('an open assistance case', () => {
  it('can be cancelled', async () => {
    await openAssistance((await createTestCase('breakdown')).owner);

    await pressButton('Cancel request');

    expect(
      await screen.findByText(/^This case was withdrawn/)
    ).toBeOnTheScreen();
  });

  it('blocks a second request of its kind', async () => {
    await openAssistance((await createTestCase('breakdown')).owner);
    await pressButton('Make a new request');

    await pressControl('radio', /^Breakdown/);

    expect(
      screen.getByText('You already have an open request of this type.')
    ).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('stays reachable after a request of another kind', async () => {
    await openAssistance((await createTestCase('breakdown')).owner);
    await pressButton('Make a new request');
    await pressControl('radio', /^Accident/);
    await requestHelp();

    await pressButton(/^Breakdown, .*Submitted$/);

    expect(await screen.findByText('Breakdown · Blue bike')).toBeOnTheScreen();
  });
});
