import { getSwipeDirection } from './swipe';

it.each([
  [72, 0, 'right'],
  [-72, 0, 'left'],
  [71, 599, null],
  [30, 600, 'right'],
  [-30, -600, 'left'],
  [29, 2000, null],
  [50, -2000, null],
])('maps offsetX %d and velocityX %d to %s', (offsetX, velocityX, expectedDirection) => {
  expect(getSwipeDirection(offsetX, velocityX)).toBe(expectedDirection);
});
