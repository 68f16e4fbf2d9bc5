import fc from 'fast-check';

import { parseLocationText } from '@/domains/location/parseLocationText';

const buildFoundResult = (lat, lng, placeName = null) => ({
  status: 'found',
  coordinates: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
  placeName,
});

describe('typed coordinates', () => {
  test.each([
    '55.9214, -3.1723',
    '55.9214,-3.1723',
    '  55.9214 -3.1723\n',
    '(55.9214, −3.1723)',
    '55,9214, -3,1723',
    '55,9214; -3,1723',
    '55.9214，-3.1723',
    '55.9214° N, 3.1723° W',
    'N 55.9214 W 3.1723',
    `55°55'17.0"N 3°10'20.3"W`,
    '55°55′17.0″N, 3°10′20.3″W',
    '55°55’17.0”N 3°10’20.3”W',
    "55°55.284'N 3°10.338'W",
  ])('%j is read as latitude and longitude', (text) => {
    expect(parseLocationText(text)).toEqual(buildFoundResult(55.9214, -3.1723));
  });

  test('latitude and longitude 0 are a location', () => {
    expect(parseLocationText('0, 0')).toEqual(buildFoundResult(0, 0));
  });

  test.each(['91, 10', '10, -180.5', `55°61'N 3°10'W`])('%j is out of range', (text) => {
    expect(parseLocationText(text)).toEqual({ status: 'outOfRange' });
  });

  test.each(['', 'Edinburgh', 'St. Andrews', 'Room 204', '55.9214', '55,9214'])(
    '%j is plain text',
    (text) => {
      expect(parseLocationText(text)).toEqual({ status: 'plainText' });
    },
  );

  test('any pair in range survives formatting and parsing', () => {
    const createDegreesArbitrary = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 });
    fc.assert(
      fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lng) => {
        const text = `${(lat / 1e5).toFixed(5)}, ${(lng / 1e5).toFixed(5)}`;
        expect(parseLocationText(text)).toEqual(buildFoundResult(lat / 1e5, lng / 1e5));
      }),
      { seed: 6 },
    );
  });
});

describe('links', () => {
  test.each([
    ['https://maps.apple.com/?ll=55.9214,-3.1723&q=Science%20Hall', 'Science Hall'],
    ['https://maps.apple.com/place?coordinate=55.9214%2C-3.1723&name=Caf%C3%A9', 'Café'],
    ['https://maps.apple.com/?sll=1,2&daddr=55.9214,-3.1723', null],
    ['https://www.google.com/maps/@55.9214,-3.1723,17z', null],
    ['https://www.google.com/maps/search/?api=1&query=55.9214%2C-3.1723', null],
    ['https://www.google.com/maps/search/55.9214,+-3.1723?entry=tts', null],
    ['https://www.google.com/maps/dir/?api=1&origin=1,2&destination=55.9214,-3.1723', null],
    ['https://www.google.com/maps/dir/1,2/55.9214,-3.1723/@30,0,5z', null],
    ['maps.google.com/?q=55.9214,-3.1723', null],
    ['https://www.openstreetmap.org/#map=18/55.9214/-3.1723', null],
    ['geo:55.9214,-3.1723?z=17', null],
    ['geo:0,0?q=55.9214,-3.1723(Science%20Hall)', 'Science Hall'],
    ['Meet here:\nhttps://www.google.com/maps/@55.9214,-3.1723,17z see you', null],
  ])('%j gives its coordinates and name', (link, placeName) => {
    expect(parseLocationText(link)).toEqual(buildFoundResult(55.9214, -3.1723, placeName));
  });

  test('a Google place link gives the selected place, not the centre of the view', () => {
    const link =
      'https://www.google.com/maps/place/R%26D+Hall/@55.9,-3.1,17z/data=!3m2!3d1.5!4d2.5!8m2!3d55.9214!4d-3.1723';
    expect(parseLocationText(link)).toEqual(buildFoundResult(55.9214, -3.1723, 'R&D Hall'));
  });

  test('an OpenStreetMap link gives the marker, not the centre of the view', () => {
    const link = 'https://www.openstreetmap.org/?mlat=55.9214&mlon=-3.1723#map=12/55.9/-3.1';
    expect(parseLocationText(link)).toEqual(buildFoundResult(55.9214, -3.1723));
  });

  test('a dropped pin is not named after its coordinates', () => {
    const link = `https://www.google.com/maps/place/55%C2%B055'17.0%22N+3%C2%B010'20.3%22W/@55.9214,-3.1723,17z`;
    expect(parseLocationText(link)).toEqual(buildFoundResult(55.9214, -3.1723));
  });

  test('a link that is cut off inside an escape still gives its coordinates', () => {
    const link = 'https://maps.apple.com/?ll=55.9214%2C-3.1723&q=Caf%C3';
    expect(parseLocationText(link)).toEqual(buildFoundResult(55.9214, -3.1723, 'Caf%C3'));
  });

  test.each([
    'https://maps.app.goo.gl/Xy12AbC',
    'https://goo.gl/maps/Xy12AbC',
    'https://maps.apple/p/Xy12AbC',
    'https://osm.org/go/evfCBnMl',
  ])('%s is a short link', (link) => {
    expect(parseLocationText(link)).toEqual({ status: 'shortLink' });
  });

  test.each([
    'https://maps.apple.com/?address=1%20Main%20Street',
    'https://www.google.com/maps?q=12,+34+High+Street',
    'https://www.google.com/maps?q=12,+5th+Avenue',
    'https://www.openstreetmap.org/way/123456',
    'geo:0,0?q=Science+Hall',
  ])('%s has no coordinates', (link) => {
    expect(parseLocationText(link)).toEqual({ status: 'linkWithoutCoordinates' });
  });
});

test('text of more than 4,000 characters is refused', () => {
  expect(parseLocationText('1'.repeat(4001))).toEqual({ status: 'tooLong' });
});
