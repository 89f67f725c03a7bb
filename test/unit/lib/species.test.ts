import { getKingdomGroup, isThreatened, RED_LIST_CATEGORIES } from '~/lib/species';

test.each([
  ['Animalia', 'animals'],
  ['Plantae', 'plants'],
  ['Fungi', 'fungi'],
  ['Bacteria', 'all'],
  [null, 'all'],
])('getKingdomGroup maps %s to %s', (kingdom, expectedGroup) => {
  expect(getKingdomGroup(kingdom)).toBe(expectedGroup);
});

test('isThreatened is true for Vulnerable or worse', () => {
  expect(RED_LIST_CATEGORIES.filter(isThreatened)).toEqual(['EX', 'EW', 'CR', 'EN', 'VU']);
});
