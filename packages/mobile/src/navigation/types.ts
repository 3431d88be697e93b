import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Alert, Geofence } from '@spokewatch/shared';
import type { PairingCodes } from '../helpers/pairingLink';

export type RootStackParams = {
  SignIn: undefined;
  Passcode: { email: string };
  Home: undefined;
  PairBike: Partial<PairingCodes> | undefined;
  SelectBike: undefined;
  Profile: undefined;
  Rides: undefined;
  RideDetail: { rideId: string };
  Statistics: undefined;
  AlertDetail: { alert: Alert };
  EditWeight: undefined;
  RenameBike: undefined;
  ShareLocation: undefined;
  Geofences: undefined;
  GeofenceEditor: { geofence?: Geofence };
  Alerts: undefined;
  Insurance: undefined;
  ReportStolen: undefined;
  Assistance: undefined;
  Dealers: undefined;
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
