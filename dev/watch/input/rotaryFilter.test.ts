import {createRotaryFilter} from './rotaryFilter';

it.each([
  [-96, 'A'],
  [-95, null],
  [96, 'B'],
])('maps a rotation of %i dp to side %s', (distanceDp, expectedSide) => {
  const filterRotation = createRotaryFilter();

  expect(filterRotation(distanceDp, 0)).toBe(expectedSide);
});

it.each([
  [499, 'B'],
  [500, null],
])('maps two half turns %i ms apart to side %s', (delayMs, expectedSide) => {
  const filterRotation = createRotaryFilter();
  filterRotation(48, 0);

  expect(filterRotation(48, delayMs)).toBe(expectedSide);
});

it.each([
  [1499, null],
  [1500, 'B'],
])('maps a turn %i ms after a point to side %s', (delayMs, expectedSide) => {
  const filterRotation = createRotaryFilter();
  filterRotation(96, 0);

  expect(filterRotation(96, delayMs)).toBe(expectedSide);
});

it('extends the lockout while the crown keeps turning', () => {
  const filterRotation = createRotaryFilter();
  filterRotation(96, 0);
  filterRotation(96, 1400);

  expect(filterRotation(96, 1800)).toBeNull();
});
