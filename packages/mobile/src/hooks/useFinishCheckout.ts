import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { Bike } from '@spokewatch/shared';
import { usePreference } from './usePreference';

const UPSELL_ROUTE_NAMES = ['ReportStolen', 'Assistance'];

/** Returns a function that goes back to the screen whose upsell led to the purchase, or else to Insurance. */
export function useFinishCheckout(bike: Bike | undefined): () => void {
  const navigation = useNavigation();
  const [, setSelectedBikeId] = usePreference('selectedBikeId');
  const upsellRouteName = useNavigationState(
    state =>
      state.routes.filter(({ name }) => UPSELL_ROUTE_NAMES.includes(name)).pop()
        ?.name
  );

  return () => {
    if (!bike) {
      navigation.dispatch(StackActions.popTo('Home'));
      return;
    }
    setSelectedBikeId(bike.id);
    navigation.dispatch(
      StackActions.popTo(upsellRouteName ?? 'Insurance', undefined, {
        merge: true,
      })
    );
  };
}
