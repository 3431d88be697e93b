import { screen, waitFor } from '@testing-library/react-native';
import { formatPolicyDate, formatPrice } from '../../src/helpers/policyFormat';
import { pressButton, pressControl } from '../support/actions';
import {
  backdatePolicy,
  completeCheckout,
  createInsuredBike,
  startCheckout,
} from '../support/insurance';
import { captureIntervals } from '../support/intervals';
import { createPhone, launchApp } from '../support/phone';
import { createTestBike } from '../support/server';

const PAYMENT_POLL_INTERVAL_MS = 3000;
const CONFIRMATION_TEXT = "You're covered";

let runPaymentPoll;
beforeEach(() => {
  runPaymentPoll = captureIntervals(PAYMENT_POLL_INTERVAL_MS);
});

async function openInsurance(owner) {
  const phone = await launchApp(owner);
  await pressButton('Insurance');
  return phone;
}

async function openQuote() {
  const { owner } = await createTestBike();
  const phone = await openInsurance(owner);
  await pressButton('Get a quote');
  return { owner, phone };
}

/** Returns the URL that the app opens in the browser. */
async function openCheckoutPage(phone, buttonName = /^Pay /) {
  const { openUrl } = phone.systemUi;
  openUrl.mockClear();
  await pressButton(buttonName);
  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  return openUrl.mock.calls[0][0];
}

async function payInBrowser(phone, decision = 'approve', buttonName?) {
  const checkoutUrl = await openCheckoutPage(phone, buttonName);
  await phone.setAppState('background');
  const returnLink = await completeCheckout(checkoutUrl, decision);
  await phone.openLink(returnLink);
  await phone.setAppState('active');
}

describe('buying a policy', () => {
  it("shows each plan with the server's price", async () => {
    await openInsurance((await createTestBike()).owner);

    expect(
      await screen.findByRole('radio', { name: /^Theft, \D*79\D00/ })
    ).toBeChecked();
    expect(
      screen.getByRole('radio', { name: /^Comprehensive, \D*129\D00/ })
    ).not.toBeChecked();
  });

  it('ends with the chosen policy and its dates', async () => {
    const { owner } = await createTestBike();
    const phone = await openInsurance(owner);
    await pressControl('radio', /^Comprehensive/);
    await pressButton('Get a quote');

    await payInBrowser(phone);
    await pressButton('Done');

    const [policy] = (await owner.sendRequest('GET', '/policies')).items;
    expect(await screen.findByText('Comprehensive cover')).toBeOnTheScreen();
    expect(
      screen.getByText(formatPolicyDate(policy.validFrom))
    ).toBeOnTheScreen();
    expect(
      screen.getByText(formatPolicyDate(policy.validTo))
    ).toBeOnTheScreen();
  });

  it('disables Pay offline', async () => {
    const { phone } = await openQuote();
    await screen.findByRole('button', { name: /^Pay /, disabled: false });

    phone.network.setAirplaneMode(true);

    expect(
      await screen.findByRole('button', { name: /^Pay /, disabled: true })
    ).toBeOnTheScreen();
  });
});

describe('the result of a payment', () => {
  /** Opens Checkout for a payment that is unsettled. */
  async function openUnsettledCheckout() {
    const { owner, bike } = await createTestBike();
    const { checkoutUrl } = await startCheckout(owner, bike);
    const phone = await openInsurance(owner);
    await pressButton(/Finish payment$/);
    await screen.findByText(/^We're waiting for your payment/);
    return { phone, checkoutUrl };
  }

  it('appears on a return to the foreground without the link', async () => {
    const { phone, checkoutUrl } = await openUnsettledCheckout();
    await completeCheckout(checkoutUrl);

    await phone.resumeApp();

    expect(await screen.findByText(CONFIRMATION_TEXT)).toBeOnTheScreen();
  });

  it('appears by polling while the app stays in the foreground', async () => {
    const { checkoutUrl } = await openUnsettledCheckout();
    await completeCheckout(checkoutUrl);

    await runPaymentPoll();

    expect(await screen.findByText(CONFIRMATION_TEXT)).toBeOnTheScreen();
  });

  it('appears on a cold start from the return link, with nothing cached', async () => {
    const { owner, bike } = await createTestBike();
    const { checkoutUrl } = await startCheckout(owner, bike);
    const phone = await createPhone(owner);

    phone.startApp(await completeCheckout(checkoutUrl));

    expect(await screen.findByText(CONFIRMATION_TEXT)).toBeOnTheScreen();
  });

  it('can be awaited on the same checkout page after leaving it', async () => {
    const { phone, checkoutUrl } = await openUnsettledCheckout();

    expect(await openCheckoutPage(phone, 'Open payment page')).toBe(
      checkoutUrl
    );
  });
});

describe('a declined payment', () => {
  async function declinePayment() {
    const { phone } = await openQuote();
    await payInBrowser(phone, 'decline');
    await screen.findByText(/^Your payment didn't go through/);
    return phone;
  }

  it('is not retried automatically', async () => {
    const phone = await declinePayment();

    await runPaymentPoll();
    await phone.resumeApp();
    await phone.network.waitForRoundTrip();

    expect(phone.network.countRequests('/pay')).toBe(1);
  });

  it('succeeds after Retry', async () => {
    const phone = await declinePayment();

    await payInBrowser(phone, 'approve', 'Retry');

    expect(await screen.findByText(CONFIRMATION_TEXT)).toBeOnTheScreen();
  });
});

describe('an upgrade', () => {
  it('quotes the price less the credit', async () => {
    const { owner } = await createInsuredBike('theft');
    await openInsurance(owner);

    await pressButton('Upgrade');

    await screen.findByText('Unused Theft cover');
    const [{ creditCents }] = (await owner.sendRequest('GET', '/policies'))
      .items;
    expect(
      screen.getByText(formatPrice(-creditCents, 'EUR'))
    ).toBeOnTheScreen();
    expect(
      screen.getByText(`Pay ${formatPrice(12_900 - creditCents, 'EUR')}`)
    ).toBeOnTheScreen();
  });

  it('needs a new quote when the price has changed', async () => {
    const { owner, policy } = await createInsuredBike('theft');
    const phone = await openInsurance(owner);
    await pressButton('Upgrade');
    await screen.findByText('Your quote');
    await backdatePolicy(policy, 10);
    await pressButton(/^Pay /);

    await pressButton('Get a new quote');
    await payInBrowser(phone);

    expect(await screen.findByText(CONFIRMATION_TEXT)).toBeOnTheScreen();
  });

  it("leads from Assistance's upsell back to its form", async () => {
    const { owner } = await createInsuredBike('theft');
    const phone = await launchApp(owner);
    await pressButton('Assistance');
    await pressButton('See plans');
    await pressButton('Upgrade');

    await payInBrowser(phone);
    await pressButton('Done');

    expect(await screen.findByText('What happened?')).toBeOnTheScreen();
  });
});

describe('a renewal', () => {
  it('is shown below the current policy once it is paid', async () => {
    const { owner, policy } = await createInsuredBike('theft');
    await backdatePolicy(policy, 350);
    const phone = await openInsurance(owner);
    await pressButton('Renew');

    await payInBrowser(phone);
    await pressButton('Done');

    expect(
      await screen.findByText(/^Renewed with Theft cover/)
    ).toBeOnTheScreen();
  });
});
