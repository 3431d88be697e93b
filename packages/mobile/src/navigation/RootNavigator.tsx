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
import { PasscodeScreen } from '../screens/auth/PasscodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PairBikeScreen } from '../screens/bikes/PairBikeScreen';
import { SelectBikeScreen } from '../screens/bikes/SelectBikeScreen';
import { HomeScreen } from '../screens/map/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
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
          </Stack.Group>
        )}
        {isSignedIn && selectedBike && (
          <Stack.Group>
            <Stack.Screen
              name="SelectBike"
              component={SelectBikeScreen}
              options={{ title: 'Your bikes' }}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </SelectedBikeContext>
  );
}
