// Offers the towns that have a dealer, after a search with no match.

import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';
import { listDealerTowns } from '../../helpers/dealerResults';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDealers } from '../../hooks/useDealers';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { ListRow } from '../base/ListRow';
import { SheetList } from './SheetList';

interface TownSuggestionsProps {
  onSelect(town: string): void;
}

export function TownSuggestions({
  onSelect,
}: TownSuggestionsProps): ReactElement {
  const allDealers = useDealers().data;
  const towns = useMemo(() => listDealerTowns(allDealers ?? []), [allDealers]);
  const message = `No dealer in that town. Try ${towns.length > 0 ? 'one of these:' : 'another one.'}`;
  useAnnouncement(message);

  return (
    <SheetList
      aria-label="Towns with a dealer"
      data={towns}
      keyExtractor={town => town}
      renderItem={({ item: town }) => (
        <Card isPadded={false}>
          <ListRow icon={MapPin} title={town} onPress={() => onSelect(town)} />
        </Card>
      )}
      ListHeaderComponent={<AppText color="textSecondary">{message}</AppText>}
    />
  );
}
