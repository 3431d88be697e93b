import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { APP_URL_PREFIX, PAIRING_PATH } from '../config/links';
import type { RootStackParams } from './types';

export const LINKING_OPTIONS: LinkingOptions<RootStackParams> = {
  prefixes: [APP_URL_PREFIX],
  // The default discards a link that takes over 150 ms to read, as it can on a cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Home',
    screens: {
      PairBike: PAIRING_PATH,
      // The server's payment return page opens these two.
      Checkout: 'checkout/:policyId',
      Insurance: 'insurance',
    },
  },
};
