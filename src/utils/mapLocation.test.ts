import { buildIncident } from '../../dev/fixtures/buildIncident';
import { buildMapsUrl, getMapLocation } from './mapLocation';

const NO_COORDINATES = { lat: null, lon: null, locationPrecision: null };

it.each([
  [{ locationPrecision: 'road' }, 'road'],
  [NO_COORDINATES, 'municipality'],
  [{ ...NO_COORDINATES, municipality: 'Assen' }, undefined],
  [{ ...NO_COORDINATES, municipality: null }, undefined],
])('locates %j with precision %s', (fields, expectedPrecision) => {
  const location = getMapLocation(buildIncident(fields));

  expect(location?.precision).toBe(expectedPrecision);
});

describe('buildMapsUrl', () => {
  it.each([
    ['android', 'geo:0,0?q=Tammingasingel%2C%20Winsum'],
    ['ios', 'https://maps.apple.com/?q=Tammingasingel%2C%20Winsum'],
  ])('passes %s the address when the pin is only the village', (os, url) => {
    const incident = buildIncident({ locationPrecision: 'place' });

    expect(buildMapsUrl(incident, os)).toBe(url);
  });

  it.each([null, 'N361', 'A7 rechts, km 240,1'])(
    "passes the village's coordinates when the street is %s",
    street => {
      const incident = buildIncident({ locationPrecision: 'place', street });

      expect(buildMapsUrl(incident, 'ios')).toContain('ll=53.3316,6.5221');
    },
  );

  it('passes the name of a bridge when the pin is only the village', () => {
    const incident = buildIncident({
      locationPrecision: 'place',
      street: null,
      siteName: 'Boogbrug',
    });

    expect(buildMapsUrl(incident, 'android')).toBe(
      'geo:0,0?q=Boogbrug%2C%20Winsum',
    );
  });

  it('passes the address when there are no coordinates', () => {
    const incident = buildIncident({ ...NO_COORDINATES, place: 'Assen' });

    expect(buildMapsUrl(incident, 'android')).toBe(
      'geo:0,0?q=Tammingasingel%2C%20Assen',
    );
  });

  it('has no URL without coordinates and place', () => {
    const incident = buildIncident({ ...NO_COORDINATES, place: null });

    expect(buildMapsUrl(incident, 'ios')).toBeNull();
  });

  it('escapes the delimiters in a label', () => {
    const incident = buildIncident({
      street: 'A&B #1',
      place: 'Oostwold (Oldambt)',
    });

    expect(buildMapsUrl(incident, 'android')).toBe(
      'geo:0,0?q=53.3316,6.5221(A%26B%20%231%2C%20Oostwold%20%28Oldambt%29)',
    );
  });
});
