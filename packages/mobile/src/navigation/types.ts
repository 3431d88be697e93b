import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Alert,
  Case,
  Coordinates,
  Geofence,
  PolicyLevel,
} from '@spokewatch/shared';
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
  Insurance: { level: PolicyLevel } | undefined;
  Checkout: { policyId: string };
  ReportStolen: { pickedLocation: Coordinates | undefined } | undefined;
  Assistance: { pickedLocation: Coordinates | undefined } | undefined;
  PickLocation: {
    returnTo: 'ReportStolen' | 'Assistance';
    initialLocation: Coordinates | undefined;
  };
  CaseDetail: { caseId: string };
  EditCase: { bikeCase: Case };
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
