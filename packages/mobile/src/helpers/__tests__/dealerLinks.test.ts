import { createCallUrl } from '../dealerLinks';

describe('createCallUrl', () => {
  it.each([
    ['030-000 0101', 'tel:0300000101'],
    ['(030) 000 0101', 'tel:0300000101'],
    ['(0)30 000 0101', 'tel:0300000101'],
    ['+31 (0)30 000 0101', 'tel:+31300000101'],
  ])('converts %s to %s', (phone, expectedUrl) => {
    expect(createCallUrl(phone)).toBe(expectedUrl);
  });
});
