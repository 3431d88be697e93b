// Keyset pagination for lists that are ordered by (timestamp, id), newest first.

import type { Page } from '@spokewatch/shared';
import { ApiError } from '../errors';
import { isUuid } from '../validation';

export interface PageKey {
  timestamp: string;
  id: string;
}

// Sorts after every row, so that the first page uses the same statement as later ones.
const FIRST_PAGE_KEY: PageKey = {
  timestamp: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

/** Returns the exclusive upper bound of the page that `cursor` requests. */
export function decodeCursor(cursor: string | undefined): PageKey {
  if (!cursor) {
    return FIRST_PAGE_KEY;
  }
  const [, timestampMs, id = ''] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!isUuid(id)) {
    throw new ApiError(
      'invalid_input',
      `cursor must be the nextCursor of an earlier response, received ${cursor}`
    );
  }
  return { timestamp: new Date(Number(timestampMs)).toISOString(), id };
}

/** Builds a page from a query for `limit` + 1 rows. The extra row shows that another page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getKey: (item: Item) => PageKey
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const { timestamp, id } = getKey(lastItem);
  return { items, nextCursor: `${Date.parse(timestamp)}_${id}` };
}
