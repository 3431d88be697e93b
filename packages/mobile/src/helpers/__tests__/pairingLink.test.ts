import { parsePairingLink } from '../pairingLink';

describe('parsePairingLink', () => {
  it('decodes both codes', () => {
    expect(
      parsePairingLink('spokewatch://pair?trackerCode=AB%2012&frameNumber=SW-1')
    ).toEqual({ frameNumber: 'SW-1', trackerCode: 'AB 12' });
  });

  it.each([
    'https://spokewatch.test/pair?frameNumber=1&trackerCode=2',
    'spokewatch://pair?frameNumber=1',
    '',
  ])('returns null for %j', text => {
    expect(parsePairingLink(text)).toBeNull();
  });
});
