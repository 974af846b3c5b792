/** Moves playback between this device's player and a cast target, at the same position. */
export function createHandOff({ casting, playback }) {
  async function castLocalPlayback(deviceId) {
    const { isPlaying } = playback.store.getState();
    playback.pause();
    const { playable, status, positionSec, speed } = playback.store.getState();
    try {
      await casting.castFile(deviceId, playable.fileId, {
        startSec: status === 'ended' ? 0 : positionSec,
        speed,
      });
    } catch (error) {
      if (isPlaying) playback.play();
      throw error;
    }
    await playback.close();
  }

  return {
    /** Moves what is playing, here or on a target, to a device. If that fails it plays on where it was. */
    continueOn: (deviceId) =>
      playback.store.getState().playable?.titleId ? castLocalPlayback(deviceId) : casting.moveCast(deviceId),

    /** Casts a library file in place of whatever plays here. If it is that same file, it keeps its position. */
    async playOn(deviceId, fileId) {
      if (playback.store.getState().playable?.fileId === fileId) return castLocalPlayback(deviceId);
      await casting.castFile(deviceId, fileId);
      await playback.close();
    },

    /** Ends the cast and opens the file here. Also works when the target has disappeared. */
    async playHere() {
      const resumePoint = await casting.stopCasting();
      if (!resumePoint) return;
      const opening = playback.openFile(resumePoint.fileId, { startSec: resumePoint.startSec });
      playback.setSpeed(resumePoint.speed);
      await opening;
    },

    /** Ends a cast when its file is opened here, so that two players never record one file. */
    watchLocalPlayback: () =>
      playback.store.subscribe(({ playable }, previous) => {
        const fileId = playable?.fileId;
        const isNewFile = fileId !== undefined && fileId !== previous.playable?.fileId;
        if (isNewFile && fileId === casting.store.getState().cast?.media.fileId) casting.stopCasting();
      }),
  };
}
