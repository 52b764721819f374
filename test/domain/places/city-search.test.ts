import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createBundledCityIndex } from '@/client/home/bundled-city-index';

const { searchPlaces, listCities } = createBundledCityIndex();
const searchLabels = (query) => searchPlaces(query).map(({ label }) => label);

test('a result has a position, a name, a region and a label', () => {
  expect(searchPlaces('jackson')[0]).toMatchObject({
    lat: 32.299,
    lon: -90.185,
    name: 'Jackson',
    region: 'Mississippi, United States',
    label: 'Jackson, Mississippi',
  });
});

describe('ranking', () => {
  test('one letter gives the six largest cities that start with it', () => {
    const names = searchPlaces('s').map(({ name }) => name);

    expect(names).toEqual(['Shanghai', 'Shenzhen', 'São Paulo', 'Seoul', 'Shenyang', 'Suzhou']);
  });

  test('cities of the same name are ordered by population', () => {
    expect(searchLabels('portland').slice(0, 2)).toEqual(['Portland, Oregon', 'Portland, Maine']);
  });

  test('an exact name precedes a larger city that only starts with it', () => {
    const labels = searchLabels('jackson');

    expect(labels.slice(0, labels.indexOf('Jacksonville, Florida') + 1)).toContain('Jackson, Tennessee');
  });

  test('a metropolis precedes a village with the exact name', () => {
    expect(searchLabels('par')[0]).toBe('Paris, France');
  });

  test('a state code precedes states that only start with its letters', () => {
    expect(searchLabels('Jackson, MI').slice(0, 2)).toEqual(['Jackson, Michigan', 'Jackson, Mississippi']);
  });
});

describe.each(
  Object.entries({
    'case, spaces and punctuation': [
      ['  OKLAHOMA    city ', 'Oklahoma City, Oklahoma'],
      ['winston salem', 'Winston-Salem, North Carolina'],
      ['ofallon', "O'Fallon, Missouri"],
      ['Coeur d’Alene', "Coeur d'Alene, Idaho"],
      ['Washington, D.C.', 'Washington, District of Columbia'],
    ],
    accents: [
      ['sao paulo', 'São Paulo, Brazil'],
      ['Sa\u0303o Paulo', 'São Paulo, Brazil'],
      ['giessen', 'Gießen, Germany'],
      ['tromso', 'Tromsø, Norway'],
      ['lodz', 'Łódź, Poland'],
      ['ŁÓDŹ', 'Łódź, Poland'],
      ['sumqayit', 'Sumqayıt, Azerbaijan'],
    ],
    abbreviations: [
      ['St. Louis', 'St. Louis, Missouri'],
      ['saint louis', 'St. Louis, Missouri'],
      ['st paul', 'Saint Paul, Minnesota'],
      ['Ft Worth', 'Fort Worth, Texas'],
      ['Mt. Vernon, NY', 'Mount Vernon, New York'],
      ['Helena MT USA', 'Helena, Montana'],
    ],
    regions: [
      ['Paris, TX', 'Paris, Texas'],
      ['paris tx', 'Paris, Texas'],
      ['Paris Texas', 'Paris, Texas'],
      ['paris tenn', 'Paris, Tennessee'],
      ['Jackson, Mississippi, USA', 'Jackson, Mississippi'],
      ['London UK', 'London, United Kingdom'],
      ['London, ON', 'London, Ontario'],
      ['Newcastle NSW', 'Newcastle, New South Wales'],
      ['Charleston West Virginia', 'Charleston, West Virginia'],
      ['Norman, OK 73069', 'Norman, Oklahoma'],
    ],
    'other names': [
      ['new york', 'New York City, New York'],
      ['New York, NY', 'New York City, New York'],
      ['nyc', 'New York City, New York'],
      ['Munich', 'Munich, Germany'],
      ['München', 'Munich, Germany'],
      ['Muenchen', 'Munich, Germany'],
      ['Cologne', 'Köln, Germany'],
      ['nuremb', 'Nürnberg, Germany'],
      ['Wien', 'Vienna, Austria'],
      ['Geneva', 'Genève, Switzerland'],
    ],
  }),
)('%s', (_, cases) => {
  test.each(cases)('"%s" finds %s first', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });
});

test('coordinates give one result at exactly that position', () => {
  expect(searchPlaces('35.47 N 97.52 W')).toEqual([
    {
      lat: 35.47,
      lon: -97.52,
      name: '35.47° N, 97.52° W',
      region: 'Oklahoma City, Oklahoma',
      label: 'Oklahoma City, Oklahoma',
    },
  ]);
});

test.each(['', '   ', '.*', '|', '⛈️', 'xqzzy', 'Tulsa, France', '95, 10', 'constructor x'])(
  '"%s" has no results',
  (query) => {
    expect(searchPlaces(query)).toEqual([]);
  },
);

test('a pasted page of text has no results', () => {
  expect(searchPlaces('san '.repeat(10_000))).toEqual([]);
});

describe('properties', () => {
  test('any text gives at most six distinct results', () => {
    const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,.|\n-]{1,6}$/));
    const property = fc.property(queries, (query) => {
      const rows = searchPlaces(query).map(({ name, region }) => `${name}, ${region}`);

      expect(rows).toEqual([...new Set(rows)].slice(0, 6));
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('any city is found by its name and region', () => {
    const cities = listCities();
    const property = fc.property(fc.nat(cities.length - 1), (index) => {
      const { name, region } = cities[index];

      expect(searchPlaces(`${name}, ${region}`)).toContainEqual(expect.objectContaining({ name, region }));
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
