import { makeCityTable } from '../makeCityTable';
import type { Place } from '../places';

const town: Place = {
  geonameId: 0,
  name: 'Oakton',
  latitude: 41.12345,
  longitude: -87.98765,
  featureCode: 'PPL',
  countryCode: 'US',
  admin1Code: 'IL',
  admin2Code: '031',
  population: 20_000,
};

const tableOf = (...changes: Partial<Place>[]) =>
  makeCityTable(changes.map((change, index) => ({ ...town, geonameId: index + 1, ...change })));

test('keeps towns and capitals, largest first, and no villages or districts', () => {
  const { cities } = tableOf(
    { name: 'Capital', featureCode: 'PPLC', population: 900 },
    { name: 'Village', population: 14_999 },
    { name: 'Quarter', featureCode: 'PPLX' },
    { name: 'Brooklyn', admin1Code: 'NY' },
    { name: 'Town' },
  );
  expect(cities).toEqual([
    [5, 'Town', 41.123, -87.988, 20_000, 0],
    [1, 'Capital', 41.123, -87.988, 900, 0],
  ]);
});

test('tells namesakes apart by county, and drops those that share one', () => {
  const { cities, areas } = tableOf({}, { admin2Code: '043' }, {});
  expect(cities.map((row) => areas[row[5]]?.[1])).toEqual(['Illinois', 'DuPage County, Illinois']);
});

test("takes other names in the country's own script", () => {
  const { cities } = tableOf({
    name: 'Tver',
    countryCode: 'RU',
    alternateNames: ['KLD', 'Twer', 'Тверь', '特维尔'],
  });
  expect(cities[0]?.[6]).toBe('тверь');
});
