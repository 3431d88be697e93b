import { screen } from '@testing-library/react-native';
import { findBikeMarker, pressButton } from '../support/actions';
import { createPhone } from '../support/phone';
import { createTestBike } from '../support/server';

describe('a render error', () => {
  it('shows a recovery screen that leads back to the app', async () => {
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => {});
    const { owner } = await createTestBike();
    const phone = await createPhone(owner);
    phone.map.onMapRender.mockImplementation(() => {
      throw new Error('MapView failed to render');
    });
    phone.startApp();
    await screen.findByText('Something went wrong');

    phone.map.onMapRender.mockReset();
    await pressButton('Try again');

    expect(await findBikeMarker()).toBeOnTheScreen();
  });
});
