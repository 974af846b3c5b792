import { createPickedFile, importVideo } from '../../../../test/factories/library';
import { startAppWithTv } from '../../../../test/nearby/nearbyHarness';
import { startCast } from '../../../../test/nearby/startCast';

it('advertises byte seeking on HEAD', async () => {
  const { tv } = await startCast();
  const response = await fetch(tv.state.url, {
    method: 'HEAD',
    headers: { 'getcontentFeatures.dlna.org': '1' },
  });
  expect(response.headers.get('contentFeatures.dlna.org')).toContain('DLNA.ORG_OP=01');
});

it('answers a ranged GET with 206 and its Content-Range', async () => {
  const { tv } = await startCast();
  const sizeBytes = (await fetch(tv.state.url, { method: 'HEAD' })).headers.get('content-length');
  const response = await fetch(tv.state.url, { headers: { Range: 'bytes=4-7' } });
  expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual([
    206,
    `bytes 4-7/${sizeBytes}`,
    'ftyp',
  ]);
});

async function castWithSubtitle(name, content) {
  const { phone, tv } = await startAppWithTv();
  const { fileId } = await importVideo(phone, 'Low Tide (2021).mp4');
  await phone.importer.importFiles([createPickedFile(name, content)]);
  await phone.casting.castFile(tv.id, fileId);
  return { tv, subtitleUrl: /<sec:CaptionInfoEx sec:type="srt">(.*?)</.exec(tv.state.didl)?.[1] };
}

it('offers the subtitle file beside the video, as SubRip', async () => {
  const { subtitleUrl } = await castWithSubtitle(
    'Low Tide (2021).tr.vtt',
    'WEBVTT\n\n00:01.000 --> 00:02.000\nGüle güle, görüşürüz\n',
  );
  expect(await (await fetch(subtitleUrl)).text()).toBe(
    '1\r\n00:00:01,000 --> 00:00:02,000\r\nGüle güle, görüşürüz\r\n\r\n',
  );
});

it('names the subtitle in the video’s CaptionInfo.sec header', async () => {
  const { tv, subtitleUrl } = await castWithSubtitle(
    'Low Tide (2021).srt',
    '1\n00:00:01,000 --> 00:00:02,000\nHello\n',
  );
  expect((await fetch(tv.state.url, { method: 'HEAD' })).headers.get('CaptionInfo.sec')).toBe(subtitleUrl);
});

it('plays the video without a subtitle file that is damaged', async () => {
  const { tv, subtitleUrl } = await castWithSubtitle('Low Tide (2021).srt', 'no cues');
  expect([tv.state.transportState, subtitleUrl]).toEqual(['PLAYING', undefined]);
});
