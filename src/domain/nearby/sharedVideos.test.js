import { findNextVideo, findResumeVideo } from './sharedVideos';

const createVideo = (fileId, seasonNumber, state = null) => ({ fileId, seasonNumber, state });
const createState = (positionSec, updatedAt) => ({ positionSec, durationSec: 3000, updatedAt });

describe('findNextVideo', () => {
  it('skips the other episodes of the same file', () => {
    const videos = [createVideo('a', 1), createVideo('a', 1), createVideo('b', 2)];
    expect(findNextVideo(videos, 'a').fileId).toBe('b');
  });

  it('offers no special after the last episode', () => {
    expect(findNextVideo([createVideo('a', 1), createVideo('b', 0)], 'a')).toBeNull();
  });

  it('offers no other version of a movie', () => {
    expect(findNextVideo([createVideo('a', null), createVideo('b', null)], 'a')).toBeNull();
  });
});

describe('findResumeVideo', () => {
  it('starts an unwatched series after its specials', () => {
    expect(findResumeVideo([createVideo('a', 0), createVideo('b', 1)]).fileId).toBe('b');
  });

  it('resumes the episode that was watched last', () => {
    const videos = [createVideo('a', 1, createState(600, 1)), createVideo('b', 1, createState(600, 2))];
    expect(findResumeVideo(videos).fileId).toBe('b');
  });

  it('moves on from a finished episode', () => {
    expect(findResumeVideo([createVideo('a', 1, createState(2900, 1)), createVideo('b', 1)]).fileId).toBe(
      'b',
    );
  });
});
