// A chain can have several branches in one city, so a name and a city do not identify a dealer.
// The coordinates or the address must match too, which lets a file correct either one.

import type { Dealer } from '@spokewatch/shared';
import type { DealerRow } from './dealerRowSchema';

/** Returns the form in which text is compared: lower case, without accents, and with one space for each run of punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}

function createKey({ name, city }: Dealer | DealerRow, branch: string): string {
  return [normalizeText(name), normalizeText(city), branch].join('\n');
}

export function getCoordinatesKey(dealer: Dealer | DealerRow): string {
  return createKey(dealer, `${dealer.lat},${dealer.lon}`);
}

export function getAddressKey(dealer: Dealer | DealerRow): string {
  return createKey(dealer, normalizeText(dealer.address ?? ''));
}

/** Maps each row to the stored dealer that it describes, if any. A dealer matches at most one row. */
export function matchStoredDealers(
  rows: DealerRow[],
  storedDealers: Dealer[]
): Map<DealerRow, Dealer> {
  const dealerByRow = new Map<DealerRow, Dealer>();
  const unmatchedDealers = new Set(storedDealers);

  for (const getKey of [getCoordinatesKey, getAddressKey]) {
    // The value is null for a key that several dealers share, so that none is overwritten by a guess.
    const dealerByKey = new Map<string, Dealer | null>();
    for (const dealer of unmatchedDealers) {
      const key = getKey(dealer);
      dealerByKey.set(key, dealerByKey.has(key) ? null : dealer);
    }
    for (const row of rows.filter(row => !dealerByRow.has(row))) {
      const dealer = dealerByKey.get(getKey(row));
      if (dealer && unmatchedDealers.has(dealer)) {
        dealerByRow.set(row, dealer);
        unmatchedDealers.delete(dealer);
      }
    }
  }
  return dealerByRow;
}
