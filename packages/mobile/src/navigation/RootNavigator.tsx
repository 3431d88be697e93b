// The app's one stack. Its screens depend on the session and on whether the owner has a bike.

import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SelectedBikeContext } from '../context/SelectedBikeContext';
import { useBikes } from '../hooks/useBikes';
import { usePreference } from '../hooks/usePreference';
import { useSession } from '../hooks/useSession';
import { AlertDetailScreen } from '../screens/alerts/AlertDetailScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { PasscodeScreen } from '../screens/auth/PasscodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PairBikeScreen } from '../screens/bikes/PairBikeScreen';
import { SelectBikeScreen } from '../screens/bikes/SelectBikeScreen';
import { AssistanceScreen } from '../screens/cases/AssistanceScreen';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { EditCaseScreen } from '../screens/cases/EditCaseScreen';
import { PickLocationScreen } from '../screens/cases/PickLocationScreen';
import { ReportStolenScreen } from '../screens/cases/ReportStolenScreen';
import { DealersScreen } from '../screens/dealers/DealersScreen';
import { GeofenceEditorScreen } from '../screens/geofences/GeofenceEditorScreen';
import { GeofencesScreen } from '../screens/geofences/GeofencesScreen';
import { CheckoutScreen } from '../screens/insurance/CheckoutScreen';
import { InsuranceScreen } from '../screens/insurance/InsuranceScreen';
import { HomeScreen } from '../screens/map/HomeScreen';
import { EditWeightScreen } from '../screens/profile/EditWeightScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RenameBikeScreen } from '../screens/profile/RenameBikeScreen';
import { RideDetailScreen } from '../screens/rides/RideDetailScreen';
import { RidesScreen } from '../screens/rides/RidesScreen';
import { StatisticsScreen } from '../screens/rides/StatisticsScreen';
import { ShareLocationScreen } from '../screens/shares/ShareLocationScreen';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu closes several screens at once, which usePreventRemove cannot intercept.
  headerBackButtonMenuEnabled: false,
};

export function RootNavigator(): ReactElement {
  const isSignedIn = useSession().token !== null;
  const { data: bikes = [] } = useBikes();
  const [selectedBikeId] = usePreference('selectedBikeId');
  const selectedBike =
    bikes.find(bike => bike.id === selectedBikeId) ?? bikes[0] ?? null;

  return (
    <SelectedBikeContext value={selectedBike}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {!isSignedIn && (
          <Stack.Group>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ title: 'Sign in', headerShown: false }}
            />
            <Stack.Screen
              name="Passcode"
              component={PasscodeScreen}
              options={{ title: '' }}
            />
          </Stack.Group>
        )}
        {isSignedIn && (
          <Stack.Group>
            <Stack.Screen
              name="Home"
              component={HomeScreen}
              options={{ title: 'Home', headerShown: false }}
            />
            <Stack.Screen
              name="PairBike"
              component={PairBikeScreen}
              options={{ title: 'Pair a bike' }}
            />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Rides" component={RidesScreen} />
            <Stack.Screen
              name="RideDetail"
              component={RideDetailScreen}
              options={{ title: 'Ride' }}
            />
            <Stack.Screen name="Statistics" component={StatisticsScreen} />
            <Stack.Screen
              name="AlertDetail"
              component={AlertDetailScreen}
              options={{ title: 'Alert' }}
            />
            <Stack.Screen
              name="EditWeight"
              component={EditWeightScreen}
              options={{ title: 'Weight' }}
            />
            {/* The payment return link can arrive before the bikes have loaded. */}
            <Stack.Screen name="Checkout" component={CheckoutScreen} />
          </Stack.Group>
        )}
        {isSignedIn && selectedBike && (
          <Stack.Group>
            <Stack.Screen
              name="SelectBike"
              component={SelectBikeScreen}
              options={{ title: 'Your bikes' }}
            />
            <Stack.Screen
              name="RenameBike"
              component={RenameBikeScreen}
              options={{ title: 'Rename bike' }}
            />
            <Stack.Screen
              name="ShareLocation"
              component={ShareLocationScreen}
              options={{ title: 'Share location' }}
            />
            <Stack.Screen name="Geofences" component={GeofencesScreen} />
            <Stack.Screen
              name="GeofenceEditor"
              component={GeofenceEditorScreen}
              options={{ title: 'Area' }}
            />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Insurance" component={InsuranceScreen} />
            <Stack.Screen
              name="ReportStolen"
              component={ReportStolenScreen}
              options={{
                title:
                  selectedBike.state === 'stolen'
                    ? 'Theft case'
                    : 'Report stolen',
              }}
            />
            <Stack.Screen name="Assistance" component={AssistanceScreen} />
            <Stack.Screen
              name="PickLocation"
              component={PickLocationScreen}
              options={{ title: 'Choose a place' }}
            />
            <Stack.Screen
              name="CaseDetail"
              component={CaseDetailScreen}
              options={{ title: 'Case' }}
            />
            <Stack.Screen
              name="EditCase"
              component={EditCaseScreen}
              options={{ title: 'Edit details' }}
            />
            <Stack.Screen name="Dealers" component={DealersScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </SelectedBikeContext>
  );
}
