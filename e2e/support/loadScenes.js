import fs from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');

/**
 * A screen in one state, for the screenshot run and the accessibility test.
 * @typedef {object} Scene
 * @property {string} name
 * @property {'sample'|'empty'|'fresh'} [library]
 * @property {string[]} [viewports] Keys of VIEWPORTS; by default phone, small and tablet.
 * @property {(app: object) => Promise<void>} open Resolves once the state is visible.
 */

/** @returns {Scene[]} The `scenes` export of every file in e2e/scenes. */
export function loadScenes() {
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => require(path.join(SCENE_DIRECTORY, name)).scenes);
}

/** Restarts the app and brings it to `scene`, in the scene's first viewport. */
export async function openScene(app, scene) {
  await app.start({ library: scene.library });
  if (scene.viewports) await app.setViewport(scene.viewports[0]);
  await scene.open(app);
}
