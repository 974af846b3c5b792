import { openUrl, resetSystem, system } from '../../../test/system/mockSystem';
import { androidFileReceiver } from './androidFileReceiver';
import { createIncomingFiles } from './createIncomingFiles';
import { iosFileReceiver } from './iosFileReceiver';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo', () => require('../../../test/system/mockSystem').expo);
jest.mock('expo-linking', () => require('../../../test/system/mockSystem').expoLinking);
jest.mock('expo-sharing', () => require('../../../test/system/mockSystem').expoSharing);
jest.mock('expo-file-system', () => require('../../../test/system/mockSystem').expoFileSystem);

/** Returns the list that the deliveries are added to. */
function subscribe(receiver) {
  const deliveries = [];
  createIncomingFiles(receiver).subscribe((delivery) => deliveries.push(delivery));
  return deliveries;
}

function shareFiles(files) {
  Object.assign(system.files, files);
  system.sharedUris = Object.keys(files);
  system.urlEvents.emit({ url: 'kinora://expo-sharing' });
}

beforeEach(resetSystem);

describe('on iOS', () => {
  const ORIGINAL_URI = 'file:///private/var/iCloud/%C3%89t%C3%A9%20(2020).mkv';
  const listFiles = () => subscribe(iosFileReceiver).flatMap(({ files }) => files);

  it('never treats an original opened in place as a temporary copy', () => {
    system.openedFiles = [{ uri: ORIGINAL_URI, isInPlace: true }];
    expect(listFiles()).toEqual([{ path: 'Été (2020).mkv', uri: ORIGINAL_URI, isTemporaryCopy: false }]);
  });

  it('keeps access to an original until it is released', () => {
    system.openedFiles = [{ uri: ORIGINAL_URI, isInPlace: true }];
    const [delivery] = subscribe(iosFileReceiver);
    expect(system.releasedUris).toEqual([]);
    delivery.release();
    expect(system.releasedUris).toEqual([ORIGINAL_URI]);
  });

  it('treats the system’s copy in Inbox as temporary', () => {
    system.openedFiles = [{ uri: 'file:///private/var/app/Documents/Inbox/a.mp4', isInPlace: false }];
    expect(listFiles()).toMatchObject([{ isTemporaryCopy: true }]);
  });

  it('treats a file outside Inbox as an original, even if it was not opened in place', () => {
    system.openedFiles = [{ uri: ORIGINAL_URI, isInPlace: false }];
    expect(listFiles()).toMatchObject([{ isTemporaryCopy: false }]);
  });

  it('does not copy a video from Kinora’s own folder in Files', () => {
    system.openedFiles = [{ uri: 'file:///private/var/app/Documents/a.mp4', isInPlace: true }];
    expect(listFiles()).toEqual([]);
  });

  it('delivers the copies of a share that are still there', () => {
    shareFiles({ 'file:///group/1/a.mp4': {}, 'file:///group/2/a.srt': {} });
    delete system.files['file:///group/1/a.mp4'];
    expect(listFiles()).toEqual([{ path: 'a.srt', uri: 'file:///group/2/a.srt', isTemporaryCopy: true }]);
  });

  it('does not deliver a share again while it is being imported', () => {
    const deliveries = subscribe(iosFileReceiver);
    shareFiles({ 'file:///group/1/a.mp4': {} });
    openUrl('kinora://watchlist');
    expect(deliveries).toHaveLength(1);
  });

  it('keeps a second share when the first is released', () => {
    const deliveries = subscribe(iosFileReceiver);
    shareFiles({ 'file:///group/1/a.mp4': {} });
    shareFiles({ 'file:///group/2/b.mp4': {} });
    deliveries[0].release();
    expect(system.sharedUris).toEqual(['file:///group/2/b.mp4']);
  });
});

describe('on Android', () => {
  const listFiles = () => subscribe(androidFileReceiver).flatMap(({ files }) => files);

  it('delivers an opened file as an original, under its display name', () => {
    system.files['content://media/7'] = { displayName: 'Low Tide (2021).mkv' };
    system.url = 'content://media/7';
    expect(listFiles()).toEqual([
      { path: 'Low Tide (2021).mkv', uri: 'content://media/7', isTemporaryCopy: false },
    ]);
  });

  it('delivers all files of a share together', () => {
    shareFiles({
      'content://files/1': { displayName: 'a.mkv' },
      'content://files/2': { displayName: 'a.srt' },
    });
    expect(subscribe(androidFileReceiver)).toMatchObject([{ files: [{ path: 'a.mkv' }, { path: 'a.srt' }] }]);
  });

  it.each([
    ['video/mp4', 'Holiday.mp4'],
    ['video/quicktime', 'Holiday.mov'],
    ['video/x-matroska', 'Holiday.mkv'],
    ['application/pdf', 'Holiday'],
  ])('names a file of type %s that has no extension %s', (type, path) => {
    shareFiles({ 'content://gallery/1': { displayName: 'Holiday', type } });
    expect(listFiles()).toMatchObject([{ path }]);
  });

  it('refuses a file: URI', () => {
    shareFiles({ 'file:///data/data/app.kinora.player/files/a.mp4': {} });
    expect(listFiles()).toEqual([]);
  });

  it('delivers the same share again after the first was released', () => {
    const deliveries = subscribe(androidFileReceiver);
    shareFiles({ 'content://files/1': { displayName: 'a.mkv' } });
    deliveries[0].release();
    shareFiles({ 'content://files/1': { displayName: 'a.mkv' } });
    expect(deliveries).toHaveLength(2);
  });

  it('ignores the share that is replayed from the recent apps', () => {
    shareFiles({ 'content://files/1': { displayName: 'a.mkv' } });
    system.replayedUrl = 'kinora://expo-sharing';
    expect(listFiles()).toEqual([]);
  });
});
