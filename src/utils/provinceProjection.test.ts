import { PLACES } from '@torenwacht/common/places';
import { MAP_EXTENT, projectCoordinates } from './provinceProjection';

it('projects every place inside the view box', () => {
  const values = PLACES.map(projectCoordinates).flatMap(({ x, y }) => [x, y]);

  expect(Math.min(...values)).toBeGreaterThan(0);
  expect(Math.max(...values)).toBeLessThan(MAP_EXTENT);
});

it('puts the north-east at the top right', () => {
  const { x, y } = projectCoordinates({ lat: 53.33, lon: 6.92 });

  expect(x).toBeGreaterThan(MAP_EXTENT / 2);
  expect(y).toBeLessThan(MAP_EXTENT / 2);
});
