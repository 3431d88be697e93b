import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { parseCsvRecords } from '../csvRecords';

const RowSchema = v.object({
  shopName: v.string(),
  city: v.string(),
  phone: v.optional(v.string()),
});

function parseValues(text) {
  return parseCsvRecords(text, RowSchema).map(record => record.values);
}

describe('parseCsvRecords', () => {
  it.each([
    ['commas', 'shopName,city\nDe Spaak,Utrecht\n'],
    ['semicolons', 'shopName;city\nDe Spaak;Utrecht'],
    ['tabs', 'shopName\tcity\nDe Spaak\tUtrecht'],
    ['mixed line endings', 'shopName,city\r\nDe Spaak,Utrecht\n'],
    ['another header spelling', 'Shop Name,CITY\nDe Spaak,Utrecht'],
    ['another column order', 'city,shopName\nUtrecht,De Spaak'],
    ['an unknown column', 'shopName,notes,city\nDe Spaak,new,Utrecht'],
    ['empty rows', '\nshopName;city\n;\n\nDe Spaak;Utrecht\n;\n'],
    ['a title row', 'Dealers, January 2027\n\nshopName;city\nDe Spaak;Utrecht'],
    ['a repeated header', 'shopName,city\nshopName,city\nDe Spaak,Utrecht'],
    ['spaces around cells', 'shopName, city\n De Spaak , "Utrecht"'],
  ])('reads a file with %s', (_description, text) => {
    expect(parseValues(text)).toEqual([
      { shopName: 'De Spaak', city: 'Utrecht' },
    ]);
  });

  it.each([
    [
      'no header',
      'De Spaak,Utrecht',
      'no header with the columns shopName, city',
    ],
    [
      'a missing column',
      'shopName,phone\nDe Spaak,1',
      'Row 1: the header has no column city',
    ],
    [
      'a repeated column',
      'shopName,city,City\na,b,c',
      'the column city more than once',
    ],
    [
      'an empty required cell',
      'Title\nshopName,city\n\nDe Spaak,',
      'Row 4, column city: must not be empty',
    ],
    [
      'an unquoted delimiter',
      'shopName,city\nSpaak, De,Utrecht',
      'Row 2: expected 2 cells, received 3',
    ],
    [
      'an unterminated quote',
      'shopName,city\n"De Spaak,Utrecht',
      'Row 2: Quoted field unterminated',
    ],
  ])(
    'names the cause for a file with %s',
    (_description, text, expectedMessage) => {
      expect(() => parseValues(text)).toThrow(expectedMessage);
    }
  );
});
