import { act, screen } from '@testing-library/react-native';

import { getEngine } from '../../../test/playback/playbackTestHelpers';
import { renderPlayer } from '../../../test/playback/renderPlayer';
import * as textModule from '../../components/Text';
import * as touchableModule from '../../components/Touchable';

const TIME_TEXT_PATTERN = /^(?:1:4\d| \/ −1:38:\d\d|Ends at .+)$/;

// Nothing in the Player is memoised, so a component that re-renders also re-renders its texts and buttons.
it('re-renders only the time display and the seek bar on a time update', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
  const renderSurface = jest.fn(() => null);
  const { player } = await renderPlayer({
    paths: ['Ash S01E01.mp4', 'Ash S01E02.mp4'],
    media: { chapters: [0, 85].map((startSec) => ({ name: '', startSec })) },
    startSec: 100,
    prepare: (services) => Object.assign(getEngine(services, 'system'), { Surface: renderSurface }),
  });
  jest.clearAllMocks();

  for (const positionSec of [100.25, 100.5, 101, 101.25]) act(() => player.listener.onProgress(positionSec));

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat()[0]);
  expect(renderedTexts).toEqual(Array(3).fill(expect.stringMatching(TIME_TEXT_PATTERN)));
  expect([renderTouchable.mock.calls.length, renderSurface.mock.calls.length]).toEqual([0, 0]);
  expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({ now: 101 });
});
