import type { LinkingOptions } from '@react-navigation/native';
import { APP_URL_PREFIX, PAIRING_PATH } from '../config/links';
import type { RootStackParams } from './types';

export const LINKING_OPTIONS: LinkingOptions<RootStackParams> = {
  prefixes: [APP_URL_PREFIX],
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
