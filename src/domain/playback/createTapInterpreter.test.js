import { createTapInterpreter } from './createTapInterpreter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Registers `[direction, delayMs after the tap]` pairs and returns the resulting commands. */
function interpretTaps(...taps) {
  const commands = [];
  const { registerTap } = createTapInterpreter({
    onSingleTap: () => commands.push('single'),
    onCenterDoubleTap: () => commands.push('center'),
    onSeek: (direction, stepCount) => commands.push(direction * stepCount),
    onSeekEnd: () => commands.push('end'),
  });
  for (const [direction, delayMs] of taps) {
    registerTap(direction);
    jest.advanceTimersByTime(delayMs);
  }
  jest.runAllTimers();
  return commands;
}

it('treats two slow taps as single taps', () => {
  expect(interpretTaps([1, 400], [1, 0])).toEqual(['single', 'single']);
});

it('seeks once for a double tap, without a single tap', () => {
  expect(interpretTaps([-1, 100], [-1, 0])).toEqual([-1, 'end']);
});

it('adds a step for each tap that follows a double tap', () => {
  expect(interpretTaps([1, 100], [1, 500], [1, 500], [1, 0])).toEqual([1, 2, 3, 'end']);
});

it('starts a new count on the other side', () => {
  expect(interpretTaps([1, 100], [1, 100], [-1, 100], [-1, 0])).toEqual([1, 'end', -1, 'end']);
});

it('reports a double tap in the centre', () => {
  expect(interpretTaps([0, 100], [0, 0])).toEqual(['center']);
});
