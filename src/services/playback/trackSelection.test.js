import { createTestServices, restartServices } from '../../../test/createTestServices';
import { addVideo, createPickedFile } from '../../../test/factories/library';
import {
  getEngine,
  playFile,
  startPlayback,
  waitForPlayback,
} from '../../../test/playback/playbackTestHelpers';

const SRT = '1\n00:00:01,000 --> 00:00:04,000\nOn lève l’ancre.\n';

const createTracks = (...languages) =>
  languages.map((language, index) => ({ id: String(index), language, name: null }));

function playWithTracks(services, fileId, ...languages) {
  const tracks = createTracks(...languages);
  Object.assign(getEngine(services, 'system').media, { audioTracks: tracks, subtitleTracks: tracks });
  return playFile(services, fileId);
}

async function createSeries() {
  const services = await createTestServices();
  const first = await addVideo(services, 'Tin Harbor S01E01.mp4');
  const second = await addVideo(services, 'Tin Harbor S01E02.mp4');
  return { services, playback: services.playback, firstId: first.fileId, secondId: second.fileId };
}

async function waitForSubtitleText(services, positionSec) {
  return (await waitForPlayback(services, (state) => state.findSubtitleText)).findSubtitleText(positionSec);
}

async function pickSubtitle(services, name, content) {
  services.adapters.filePicker.pickedFiles = [createPickedFile(name, content)];
  await services.playback.pickSubtitleFile();
}

it('plays French in the next episode, whose tracks are in another order', async () => {
  const { services, playback, firstId, secondId } = await createSeries();
  const firstPlayer = await playWithTracks(services, firstId, 'de', 'fr');
  await playback.selectAudioTrack('1');
  await playback.selectSubtitleTrack('1');

  const secondPlayer = await playWithTracks(await restartServices(services), secondId, 'fr', 'de');

  expect(firstPlayer).toMatchObject({ audioTrackId: '1', subtitleTrackId: '1' });
  expect(secondPlayer).toMatchObject({ audioTrackId: '0', subtitleTrackId: '0' });
});

it('does not carry a choice to another title', async () => {
  const { services, playback, firstId } = await createSeries();
  const movie = await addVideo(services, 'Low Tide (2021).mp4');
  await playWithTracks(services, firstId, 'de', 'fr');
  await playback.selectAudioTrack('1');

  expect(await playWithTracks(services, movie.fileId, 'de', 'fr')).toMatchObject({ audioTrackId: '0' });
});

it('applies the preferred languages of the settings', async () => {
  const { services, firstId } = await createSeries();
  await services.settings.update({ preferredAudioLanguage: 'ja', preferredSubtitleLanguage: 'en' });

  const player = await playWithTracks(services, firstId, 'de', 'en', 'ja');

  expect(player).toMatchObject({ audioTrackId: '2', subtitleTrackId: '1' });
});

it('remembers that subtitles were turned off', async () => {
  const { services, playback, firstId, secondId } = await createSeries();
  await services.settings.update({ preferredSubtitleLanguage: 'en' });
  await playWithTracks(services, firstId, 'en');
  await playback.selectSubtitleTrack(null);

  expect(await playWithTracks(services, secondId, 'en')).toMatchObject({ subtitleTrackId: null });
});

it('selects the second of two tracks in one language', async () => {
  const { services, playback, firstId } = await createSeries();
  const player = await playWithTracks(services, firstId, 'en', 'en');

  await playback.selectAudioTrack('1');

  expect(player.audioTrackId).toBe('1');
});

it('shows the subtitle file beside the video in the preferred language', async () => {
  const { services, firstId } = await createSeries();
  await services.importer.importFiles([createPickedFile('Tin Harbor S01E01.fre.srt', SRT)]);
  await services.settings.update({ preferredSubtitleLanguage: 'fr' });

  await playFile(services, firstId);

  expect(await waitForSubtitleText(services, 2)).toBe('On lève l’ancre.');
});

it('turns the embedded track off when a subtitle file is picked', async () => {
  const { services, playback, firstId } = await createSeries();
  const player = await playWithTracks(services, firstId, 'en');
  await playback.selectSubtitleTrack('0');

  await pickSubtitle(services, 'download.srt', SRT);

  expect(player.subtitleTrackId).toBeNull();
});

it('keeps a picked subtitle file and its delay across a restart', async () => {
  const { services, playback, fileId } = await startPlayback();
  await pickSubtitle(services, '01 download.txt', SRT);
  await playback.setSubtitleDelay(1.5);

  const restartedServices = await restartServices(services);
  await playFile(restartedServices, fileId);

  expect(await waitForSubtitleText(restartedServices, 2)).toBe('On lève l’ancre.');
  expect(restartedServices.playback.store.getState().subtitleDelaySec).toBe(1.5);
});

it('keeps the current subtitles when a picked file cannot be read', async () => {
  const { services, playback } = await startPlayback();
  await pickSubtitle(services, 'good.srt', SRT);

  await pickSubtitle(services, 'notes.srt', 'Buy milk');

  expect(playback.store.getState().subtitleError).toEqual({ code: 'subtitleFormat', fileName: 'notes.srt' });
  expect(await waitForSubtitleText(services, 2)).toBe('On lève l’ancre.');
});

it('keeps playing when the selected subtitle file is damaged', async () => {
  const { services, firstId } = await createSeries();
  await services.importer.importFiles([createPickedFile('Tin Harbor S01E01.en.srt', 'Not found')]);
  await services.settings.update({ preferredSubtitleLanguage: 'en' });

  await playFile(services, firstId);

  expect(await waitForPlayback(services, (state) => state.subtitleError)).toMatchObject({
    status: 'ready',
    subtitleTrackId: null,
  });
});

it('reads a subtitle file only once the video has loaded', async () => {
  const services = await createTestServices();
  await services.settings.update({ preferredSubtitleLanguage: 'fr' });
  getEngine(services, 'system').loadsAutomatically = false;
  const readCues = jest.fn(async () => [{ startSec: 1, endSec: 4, text: 'Bonjour' }]);
  await services.playback.openStream({
    stream: { uri: 'http://127.0.0.1:1/media', isRemote: false },
    playable: { name: 'Low Tide', container: 'mp4' },
    subtitles: [{ id: 'fr', label: 'French', language: 'fr', readCues }],
  });
  expect(readCues).not.toHaveBeenCalled();

  services.playback.store.getState().player.finishLoading();

  expect(await waitForSubtitleText(services, 2)).toBe('Bonjour');
});
