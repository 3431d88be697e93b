import { afterAll, describe, expect, it } from 'vitest';
import { createTestOwner } from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';
import { importDealers } from '../../services/dealers/dealerImport';

const server = await startTestServer();
afterAll(server.stop);

const owner = await createTestOwner(server);
await importDealers(
  server.pool,
  `name,city,lat,lon,opensAt,address,phone
   De Spaak,Utrecht,52.09,5.12,09:00,Biltstraat 1,+31 30 000 0101
   Rheinspeiche,Köln,50.94,6.94,10:00,,
   De Bel,'s-Hertogenbosch,51.69,5.3,09:00,,
   Le Rayon,Évry,48.63,2.44,10:00,,`
);

async function listCities(town) {
  const { body } = await owner.api.get('/dealers').query({ town }).expect(200);
  return body.items.map(dealer => dealer.city);
}

describe('GET /dealers', () => {
  it('returns every field of a dealer', async () => {
    const { body } = await owner.api.get('/dealers?town=Utrecht');

    expect(body.items).toEqual([
      {
        id: expect.any(String),
        name: 'De Spaak',
        city: 'Utrecht',
        lat: 52.09,
        lon: 5.12,
        opensAt: '09:00',
        address: 'Biltstraat 1',
        phone: '+31 30 000 0101',
      },
    ]);
  });

  it.each([undefined, '', ' '])(
    'lists all dealers in city order for town %j',
    async town => {
      const cities = await listCities(town);

      // The position of a city that starts with an apostrophe depends on the database's collation.
      expect(cities).toContain("'s-Hertogenbosch");
      expect(cities.filter(city => !city.startsWith("'"))).toEqual([
        'Évry',
        'Köln',
        'Utrecht',
      ]);
    }
  );

  it.each([
    ['another letter case', 'UTRECHT', 'Utrecht'],
    ['part of a name', 'trec', 'Utrecht'],
    ['surrounding spaces', ' Utrecht ', 'Utrecht'],
    ['a missing accent', 'koln', 'Köln'],
    ['an extra accent', 'Ütrecht', 'Utrecht'],
    ['a combining accent', 'Ko\u0308ln', 'Köln'],
    ['a space for a hyphen', 's hertogenbosch', "'s-Hertogenbosch"],
    ['a typographic apostrophe', '’s-Hertogenbosch', "'s-Hertogenbosch"],
  ])('matches a town with %s', async (_description, town, expectedCity) => {
    expect(await listCities(town)).toEqual([expectedCity]);
  });

  it.each(['%', 'Utr_cht', '\\', '.*'])('treats %s as text', async town => {
    expect(await listCities(town)).toEqual([]);
  });

  it.each([
    ['is too long', `town=${'a'.repeat(101)}`],
    ['contains U+0000', 'town=a%00'],
    ['is repeated', 'town=a&town=b'],
  ])('returns 400 when town %s', async (_description, query) => {
    await owner.api.get(`/dealers?${query}`).expect(400);
  });
});
