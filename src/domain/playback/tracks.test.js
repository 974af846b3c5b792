import { getSubtitleFileLanguage, normalizeLanguage } from './languages';
import { chooseAudioTrack, chooseSubtitleTrack, describeTrack } from './tracks';

const createTrack = (id, language, overrides) => ({ id, language, name: null, ...overrides });

describe('chooseAudioTrack', () => {
  it('takes the first language that the file has', () => {
    expect(chooseAudioTrack([createTrack('a', 'de'), createTrack('b', 'fr')], ['ja', 'fr']).id).toBe('b');
  });

  it('falls back to the default track', () => {
    const tracks = [createTrack('a', 'de'), createTrack('b', 'fr', { isDefault: true })];
    expect(chooseAudioTrack(tracks, [null, 'ja']).id).toBe('b');
  });

  it('prefers the main track to a commentary in the same language', () => {
    const tracks = [createTrack('a', 'en', { name: 'Director’s commentary' }), createTrack('b', 'en')];
    expect(chooseAudioTrack(tracks, ['en']).id).toBe('b');
  });
});

describe('chooseSubtitleTrack', () => {
  it('shows none without a preference', () => {
    expect(chooseSubtitleTrack([createTrack('a', null)], [null, null])).toBeNull();
  });

  it('lets a remembered Off override the preferred language', () => {
    expect(chooseSubtitleTrack([createTrack('a', 'fr')], ['off', 'fr'])).toBeNull();
  });

  it('finds a remembered track that declares no language', () => {
    expect(chooseSubtitleTrack([createTrack('a', 'fr'), createTrack('b', null)], ['und', 'fr']).id).toBe('b');
  });
});

it.each([
  [createTrack('a', 'es', { name: 'Latin America' }), { label: 'Spanish', detail: 'Latin America' }],
  [createTrack('a', null, { name: 'Low Tide.srt' }), { label: 'Low Tide.srt', detail: null }],
  [createTrack('a', null), { label: 'Track 2', detail: null }],
])('describes %j', (track, expectedDescription) => {
  expect(describeTrack(track, 1)).toEqual(expectedDescription);
});

it.each([
  ['fre', 'fr'],
  ['fra', 'fr'],
  ['fr_CA', 'fr'],
  ['French', 'fr'],
  ['Greek', 'el'],
  ['Greek, Modern', 'el'],
  ['und', null],
  [null, null],
])('normalises the language %s to %s', (tag, expectedCode) => {
  expect(normalizeLanguage(tag)).toBe(expectedCode);
});

it.each([
  ['Low Tide.en.srt', 'en'],
  ['Low Tide.pt-BR.forced.srt', 'pt'],
  ['Low Tide [GER].ass', 'de'],
  ['2_English.srt', 'en'],
  ['Let.It.Be.srt', null],
  ['let it be.srt', null],
  ['Low Tide (2021).srt', null],
])('finds in %s the language %s', (fileName, expectedCode) => {
  expect(getSubtitleFileLanguage(fileName)).toBe(expectedCode);
});
