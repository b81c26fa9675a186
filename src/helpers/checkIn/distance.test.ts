import { calculateDistanceMeters, formatDistance } from './distance';

test('calculateDistanceMeters matches the distance from Sydney to Melbourne', () => {
  const meters = calculateDistanceMeters(
    { latitude: -33.8688, longitude: 151.2093 },
    { latitude: -37.8136, longitude: 144.9631 },
  );

  expect(formatDistance(meters)).toBe('713 km');
});

test('calculateDistanceMeters crosses the antimeridian', () => {
  const meters = calculateDistanceMeters(
    { latitude: 0, longitude: 179.99 },
    { latitude: 0, longitude: -179.99 },
  );

  expect(meters).toBeCloseTo(2224, 0);
});

test.each([
  [300.2, '301 m'],
  [999.5, '1.0 km'],
  [2440, '2.4 km'],
])('formatDistance(%d) is "%s"', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
