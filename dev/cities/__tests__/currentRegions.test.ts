import { withCurrentRegions } from '../currentRegions';

const town = {
  geonameId: 1,
  name: 'Oakton',
  latitude: 10.099,
  longitude: 106,
  featureCode: 'PPL',
  countryCode: 'VN',
  admin1Code: '20',
  population: 20_000,
};
const row = { name: 'Oakton', lat: '10.099', lng: '106', country: 'VN', admin1: '79', admin2: '' };

test.each([
  ['its own row', {}, '79'],
  ['its row with a moved centre', { lat: '10.15' }, '79'],
  ['its row under a new name', { name: 'Elmton' }, '79'],
  ['no distant namesake', { lng: '107' }, undefined],
  ['a neighbour that agrees', { name: 'Elmton', lat: '10.11', admin1: '20' }, '20'],
  ['no neighbour that disagrees', { name: 'Elmton', lat: '10.11' }, undefined],
  ['no twin across a border', { country: 'KH' }, undefined],
])('a town takes its region from %s', (_, change, code) => {
  expect(withCurrentRegions([town], [{ ...row, ...change }])[0]?.admin1Code).toBe(code);
});
