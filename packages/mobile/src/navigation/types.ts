import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PairingCodes } from '../helpers/pairingLink';

export type RootStackParams = {
  SignIn: undefined;
  Passcode: { email: string };
  Home: undefined;
  PairBike: Partial<PairingCodes> | undefined;
  SelectBike: undefined;
  Profile: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

// Types useNavigation, by the declaration merging that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
