// The owner's rides, newest first, including those of unpaired bikes.

import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { PagedList } from '../../components/base/PagedList';
import { Screen } from '../../components/base/Screen';
import { StateMessage } from '../../components/base/StateMessage';
import { BikeFilter } from '../../components/rides/BikeFilter';
import { RideCard } from '../../components/rides/RideCard';
import { formatRideBike } from '../../helpers/rideFormat';
import { useBikes } from '../../hooks/useBikes';
import { useRides } from '../../hooks/useRides';

export function RidesScreen(): ReactElement {
  const { data: bikes = [] } = useBikes();
  const [bikeId, setBikeId] = useState<string>();
  const ridesQuery = useRides(bikeId);

  return (
    <Screen>
      <PagedList
        query={ridesQuery}
        subject="your rides"
        header={<BikeFilter bikeId={bikeId} onBikeIdChange={setBikeId} />}
        renderItem={({ item }) => (
          <RideCard ride={item} bikeName={formatRideBike(item, bikes)} />
        )}
        emptyState={
          <StateMessage
            icon={Route}
            title="No rides recorded yet"
            message={
              bikes.length === 0
                ? 'Pair your bike, and it will record every ride by itself.'
                : 'Just ride. Your bike records the trip, and it appears here about 5 minutes after you park.'
            }
          />
        }
      />
    </Screen>
  );
}
