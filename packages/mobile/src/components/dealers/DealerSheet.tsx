// The Dealers screen's sheet: the list, under a town field when the phone's location is unknown.

import type { BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { MAX_TOWN_LENGTH } from '@spokewatch/shared';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DealerSearch } from '../../hooks/useDealerSearch';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { TextField } from '../base/TextField';
import { MapSheet, type MapSheetMethods } from '../map/MapSheet';
import { DealerCard } from './DealerCard';
import { DealerListFallback } from './DealerListFallback';
import { DealerLocationNotice } from './DealerLocationNotice';
import { SheetList } from './SheetList';
import { TownSuggestions } from './TownSuggestions';

interface DealerSheetProps {
  search: DealerSearch;
  collapsedHeight: number;
}

export function DealerSheet({
  search,
  collapsedHeight,
}: DealerSheetProps): ReactElement {
  const { dealers, locationStatus, setSelectedDealerId } = search;
  const selectedDealerId = search.selectedDealer?.id;
  const hasTownField =
    locationStatus === 'denied' || locationStatus === 'unavailable';
  const hasTownFilter = search.searchedTown !== '';
  const sheetRef = useRef<MapSheetMethods>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  // The selected dealer moves to the top of the list.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedDealerId, search.searchedTown]);

  const showDealerOnMap = useCallback(
    (dealerId: string) => {
      setSelectedDealerId(dealerId);
      sheetRef.current?.collapse();
    },
    [setSelectedDealerId]
  );

  function showTownOnMap(town: string): void {
    search.changeTownText(town);
    sheetRef.current?.collapse();
  }

  return (
    <MapSheet ref={sheetRef} collapsedHeight={collapsedHeight} isFullHeight>
      <View style={styles.header}>
        {hasTownField ? (
          <TextField
            label="Town"
            placeholder="Search for a town"
            value={search.townText}
            maxLength={MAX_TOWN_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            clearButtonMode="always"
            returnKeyType="search"
            onChangeText={search.changeTownText}
            // Moves the field to the top of the screen, clear of the keyboard.
            onFocus={() => sheetRef.current?.expand()}
            onSubmitEditing={() => sheetRef.current?.collapse()}
          />
        ) : (
          <AppText variant="title" role="heading">
            {locationStatus === 'pending'
              ? 'Finding your location…'
              : 'Near you'}
          </AppText>
        )}
      </View>
      {hasTownFilter && dealers?.length === 0 ? (
        <TownSuggestions onSelect={showTownOnMap} />
      ) : (
        <SheetList
          ref={listRef}
          accessibilityLabel="Dealers"
          data={dealers}
          keyExtractor={dealer => dealer.id}
          renderItem={({ item: dealer }) => (
            <DealerCard
              dealer={dealer}
              isSelected={dealer.id === selectedDealerId}
              onSelect={showDealerOnMap}
            />
          )}
          ListHeaderComponent={
            hasTownField && !hasTownFilter && !selectedDealerId ? (
              <DealerLocationNotice
                isDenied={locationStatus === 'denied'}
                onRetry={search.requestPhoneLocation}
              />
            ) : null
          }
          ListEmptyComponent={<DealerListFallback search={search} />}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
