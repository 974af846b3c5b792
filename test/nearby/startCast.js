import { addVideo } from '../factories/library';
import { isPlaying, pollCastUntil, startAppWithTv } from './nearbyHarness';

/** Casts a 100-minute video to a simulated TV, and waits until it plays. */
export async function startCast({ path = 'Low Tide (2021).mp4', startSec, adapters } = {}) {
  const { phone, tv } = await startAppWithTv(adapters);
  const { fileId } = await addVideo(phone, path);
  const addEpisode = (episodePath, media) => addVideo(phone, episodePath, media);
  const cast = async () => {
    await phone.casting.castFile(tv.id, fileId, { startSec });
    await pollCastUntil(phone, isPlaying);
  };
  async function playTo(positionSec) {
    tv.state.positionSec = positionSec;
    await pollCastUntil(phone, ({ status }) => status.positionSec === positionSec);
  }
  await cast();
  return { phone, tv, fileId, playTo, addEpisode, cast };
}
