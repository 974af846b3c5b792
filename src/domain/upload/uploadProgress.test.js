import { getSmoothedSpeed } from './uploadProgress';

it('takes the first measurement as the speed', () => {
  expect(getSmoothedSpeed(0, 5000, 500)).toBe(10000);
});

it('moves the speed only part of the way after a short stall', () => {
  expect(getSmoothedSpeed(10000, 0, 250)).toBe(8825);
});
