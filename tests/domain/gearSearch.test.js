import { buildGearIndex, searchGear } from '../../src/domain/gearSearch';

const ITEMS = [
  { name: 'Pack 10', category: 'batteries', location: 'LiPo safe', notes: null },
  { name: 'pack 2', category: 'batteries', location: 'Pit bag', notes: 'Slightly puffed' },
  { name: 'Clé à bougie', category: 'tools', location: 'Pit bag', notes: null },
  { name: 'Awning (3 m)', category: 'camping', location: null, notes: null },
];

const searchNames = (query, category = null) =>
  searchGear(buildGearIndex(ITEMS), { query, category }).flatMap(({ data }) =>
    data.map((item) => item.name),
  );

test('orders items by category, then by name with numbers in numeric order', () => {
  expect(searchNames('')).toEqual(['pack 2', 'Pack 10', 'Clé à bougie', 'Awning (3 m)']);
});

test.each([
  ['CLE A', ['Clé à bougie']],
  ['päck', ['pack 2', 'Pack 10']],
  ['lipo', ['Pack 10']],
  ['puffed', ['pack 2']],
  [' bag  pack ', ['pack 2']],
  ['(3', ['Awning (3 m)']],
  ['.*', []],
  ['null', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('combines the query with the category', () => {
  expect(searchNames('pit bag', 'tools')).toEqual(['Clé à bougie']);
});

test('lists an unknown category under Other', () => {
  expect(searchNames('', 'other')).toEqual(['Awning (3 m)']);
});
