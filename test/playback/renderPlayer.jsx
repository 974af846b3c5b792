import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '../createTestServices';
import { addVideo } from '../factories/library';
import { renderApp } from '../renderApp';
import { getPlayer, waitForStatus } from './playbackTestHelpers';

const WINDOW_SIZE = { width: 844, height: 390, scale: 3, fontScale: 1 };

/**
 * Renders the app in landscape with the first of `paths` playing in the Player.
 *
 * @param {{ paths?: string[], media?: object, startSec?: number, prepare?: (services: object) => unknown }} [options]
 */
export async function renderPlayer({ paths = ['Low Tide (2021).mp4'], media, startSec, prepare } = {}) {
  Dimensions.set({ window: WINDOW_SIZE, screen: WINDOW_SIZE });
  const services = await createTestServices();
  const fileIds = [];
  for (const path of paths) fileIds.push((await addVideo(services, path, media)).fileId);
  const app = await renderApp({
    services,
    prepare,
    route: { name: 'Player', params: { fileId: fileIds[0], startSec } },
  });
  await act(() => waitForStatus(services, 'ready'));
  return { ...app, fileIds, player: getPlayer(services) };
}

/** Presses the element with `role` and `name` once it is there. */
export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

/** Taps the video `tapCount` times in quick succession. */
export function tapVideo(absoluteX, tapCount) {
  return act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      fireGestureHandler(getByGestureTestId('player-tap'), [{ absoluteX }]);
    }
  });
}

/** Drags across the video. The system's own gestures end a drag with `State.CANCELLED`. */
export function dragOnVideo([startX, startY], [endX, endY], endState = State.END) {
  const end = { absoluteX: endX, absoluteY: endY };
  return act(async () =>
    fireGestureHandler(getByGestureTestId('player-drag'), [
      { state: State.BEGAN, absoluteX: startX, absoluteY: startY },
      { state: State.ACTIVE, ...end },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]),
  );
}
