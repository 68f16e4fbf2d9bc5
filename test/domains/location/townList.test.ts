import { readFileSync } from 'node:fs';

import { searchTowns } from '@/domains/location/townList';

const townList = readFileSync('assets/map/towns.tsv', 'utf8');
const searchList = (query) =>
  searchTowns(townList, query).map(({ name, region }) => `${name}, ${region}`);

test('a town has its name, region and coordinates', () => {
  expect(searchTowns(townList, 'edinburgh')[0]).toEqual({
    name: 'Edinburgh',
    region: 'United Kingdom',
    lat: 55.952,
    lng: -3.196,
  });
});

test('towns of one name are listed by population', () => {
  expect(searchList('Cambridge').slice(0, 3)).toEqual([
    'Cambridge, United Kingdom',
    'Cambridge, Canada',
    'Cambridge, MA, United States',
  ]);
});

test('an exact name precedes a larger town that starts with it', () => {
  expect(searchList('Ely')[0]).toBe('Ely, United Kingdom');
});

test('text after a comma narrows the region', () => {
  expect(searchList('cambridge, ma')).toEqual(['Cambridge, MA, United States']);
});

test('a later word of a name matches', () => {
  expect(searchList('janeiro')).toContain('Rio de Janeiro, Brazil');
});

test.each([
  ['  SAO  paulo ', 'São Paulo, Brazil'],
  ['lodz', 'Łódź, Poland'],
  ['tromso', 'Tromsø, Norway'],
  ['St. Andrews, united kingdom', 'Saint Andrews, United Kingdom'],
  ['aix en provence', 'Aix-en-Provence, France'],
])('%j ignores case, accents and punctuation', (query, expected) => {
  expect(searchList(query)[0]).toBe(expected);
});

test('a query with many matches gives eight towns', () => {
  expect(searchList('s')).toHaveLength(8);
});

test.each(['', '  ', ',', '.*', '55.952', 'zzzzzz'])('%j matches no town', (query) => {
  expect(searchList(query)).toEqual([]);
});
