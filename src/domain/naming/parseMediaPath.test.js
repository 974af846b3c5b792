import { parseMediaPath } from './parseMediaPath';

describe('episodes', () => {
  it.each([
    ['Copper.Street.S03E07.1080p.WEB-DL.x264-GRP.mkv', 'Copper Street', 3, [7]],
    ['copper_street_s3.e7.mkv', 'copper street', 3, [7]],
    ['Copper Street - 3x07 - Rent.avi', 'Copper Street', 3, [7]],
    ['Copper Street 3x7.avi', 'Copper Street', 3, [7]],
    ['Copper Street Saison 3 Episode 7.mkv', 'Copper Street', 3, [7]],
    ['Copper Street [HDTV][Cap.307].mkv', 'Copper Street', 3, [7]],
    ['Copper Street 3rd Season - 07.mkv', 'Copper Street', 3, [7]],
    ['[Grp] Copper Street S3 - 07 [720p].mkv', 'Copper Street', 3, [7]],
    ['Copper.Street.307.HDTV.mkv', 'Copper Street', 3, [7]],
    ['Copper.Street.E07.720p.mkv', 'Copper Street', 1, [7]],
    ['Copper.Street.Part.2.HDTV.mkv', 'Copper Street', 1, [2]],
    ['Copper Street S03E07E08.mkv', 'Copper Street', 3, [7, 8]],
    ['Copper Street S03E07-09.mkv', 'Copper Street', 3, [7, 8, 9]],
    ['Copper Street S03E07-720p.mkv', 'Copper Street', 3, [7]],
    ['Copper Street S03E07 - 12 Keys.mkv', 'Copper Street', 3, [7]],
    ['Copper Street/Season 3/07 Rent.mkv', 'Copper Street', 3, [7]],
    ['Copper Street/Season 3/307 Rent.mkv', 'Copper Street', 3, [7]],
    ['Copper Street/Season 3/Episode 7.mkv', 'Copper Street', 3, [7]],
    ['Copper Street/Specials/02.mkv', 'Copper Street', 0, [2]],
    ['Shows/Copper Street/S03E07.mkv', 'Copper Street', 3, [7]],
    ['Copper.Street.S03E07.720p-GRP/a81f0c9d77e2b4c6.mkv', 'Copper Street', 3, [7]],
    ['[Grp] Neon Monsoon - 112 [1080p][0A1B2C3D].mkv', 'Neon Monsoon', null, [112]],
    ['[Grp][Neon Monsoon][12][1080p].mkv', 'Neon Monsoon', null, [12]],
    ['Neon Monsoon Folge 12.mkv', 'Neon Monsoon', null, [12]],
    ['Wild.Coasts.3.of.6.720p.mkv', 'Wild Coasts', null, [3]],
    ['雨の港 第5話.mp4', '雨の港', null, [5]],
    ['Copper Street S03E307.mkv', 'Copper Street', 3, [307]],
    ['Copper Street S03E07 - Trailer.mkv', 'Copper Street', 3, [7]],
    ['Copper Street {tvdb-12}/Season 3/S03E07.mkv', 'Copper Street', 3, [7]],
    ['Extras/Extras S01E03.mkv', 'Extras', 1, [3]],
  ])('parses %s', (path, name, seasonNumber, episodeNumbers) => {
    expect(parseMediaPath(path)).toMatchObject({
      kind: 'episode',
      name,
      seasonNumber,
      episodeNumbers,
      extraType: null,
    });
  });

  it.each(['Night Desk - 2023-11-30.mkv', 'Night.Desk.30.11.2023.HDTV.mkv'])(
    'reads the air date of %s',
    (path) => {
      expect(parseMediaPath(path)).toMatchObject({ name: 'Night Desk', airDate: '2023-11-30' });
    },
  );

  it('takes the year from the series directory', () => {
    expect(parseMediaPath('Northbound (1987)/Season 1/Northbound S01E01.mkv').year).toBe(1987);
  });

  it.each([
    ['Northbound.S01E01.The.First.Snow.720p.mkv', 'The First Snow'],
    ['Northbound.S01E01.REPACK.720p.mkv', null],
  ])('reads the episode name of %s', (path, episodeName) => {
    expect(parseMediaPath(path).episodeName).toBe(episodeName);
  });
});

describe('movies', () => {
  it.each([
    ['Paper Moons (1998).mkv', 'Paper Moons', 1998],
    ['Paper.Moons.1998.2160p.UHD.BluRay.x265-GRP.mkv', 'Paper Moons', 1998],
    ['www.example.org - Paper Moons (1998) 720p.mkv', 'Paper Moons', 1998],
    ['Paper Moons (1998)/BDMV/STREAM/00001.m2ts', 'Paper Moons', 1998],
    ['Paper Moons (1998)/Paper Moons.mkv', 'Paper Moons', 1998],
    ['Paper Moons Part 2 (2001).mkv', 'Paper Moons Part 2', 2001],
    ['Paper Moons Part 2.mkv', 'Paper Moons Part 2', null],
    ['2010.1984.1080p.mkv', '2010', 1984],
    ['Deep Field 2049.mkv', 'Deep Field 2049', null],
    ['Gate 101.mkv', 'Gate 101', null],
    ['Gate.13.1080p.BluRay.mkv', 'Gate 13', null],
    ['10x10 (2018).mkv', '10x10', 2018],
    ['Iceland 4x4.mp4', 'Iceland 4x4', null],
    ['Open Season 2 (2008).mkv', 'Open Season 2', 2008],
    ['Open Season 2 (2008)/Open Season 2.mkv', 'Open Season 2', 2008],
    ['[REC] (2007).mkv', '[REC]', 2007],
    ['The Final Cut (2004).mkv', 'The Final Cut', 2004],
    ['the-long-short.mkv', 'the-long-short', null],
    ['Coupe E46 repair.mp4', 'Coupe E46 repair', null],
    ['Movies 1080p/low-tide.mkv', 'low-tide', null],
    ['Shorts/Fox.mkv', 'Fox', null],
    ['sample.mp4', 'sample', null],
    ['Italy (2019)/Beach.mp4', 'Beach', null],
    ['Italy (2019)/beach-day.mp4', 'beach-day', null],
    ['Italy 2019 Day 2.mp4', 'Italy 2019 Day 2', 2019],
  ])('parses %s', (path, name, year) => {
    expect(parseMediaPath(path)).toMatchObject({
      kind: 'movie',
      name,
      year,
      partNumber: null,
      extraType: null,
    });
  });

  it.each([
    'Dust Kings CD2.avi',
    'Dust Kings (2003) - part 2.avi',
    'Dust Kings-pt2.avi',
    'Dust Kings (2003)/CD2.avi',
    'Dust Kings (2003)/CD2/Dust Kings.avi',
    'Dust Kings (2003)/Dust Kings part 2.avi',
  ])('reads the part number of %s', (path) => {
    expect(parseMediaPath(path)).toMatchObject({ name: 'Dust Kings', partNumber: 2 });
  });

  it.each([
    ["Dust Kings (2003) - Director's Cut.mkv", "Director's Cut"],
    ['Dust.Kings.Extended.Edition.2003.720p.mkv', 'Extended Edition'],
    ['Dust Kings (2003) {edition-Noir}.mkv', 'Noir'],
  ])('reads the edition of %s', (path, edition) => {
    expect(parseMediaPath(path)).toMatchObject({ name: 'Dust Kings', year: 2003, edition });
  });
});

describe('extras', () => {
  it.each([
    ['Dust Kings (2003)-trailer.mp4', 'trailer'],
    ['Dust Kings (2003)/trailer.mp4', 'trailer'],
    ['Dust Kings (2003)/On Location-featurette.mp4', 'featurette'],
    ['Dust Kings (2003)/Extras/Bloopers.mp4', 'extra'],
    ['Dust Kings (2003)/Shorts/Prologue.mp4', 'short'],
    ['Dust.Kings.2003.720p-sample.mkv', 'sample'],
    ['Dust.Kings.2003.720p/Sample/dk.mkv', 'sample'],
  ])('links %s to its title', (path, extraType) => {
    expect(parseMediaPath(path)).toMatchObject({ name: 'Dust Kings', year: 2003, extraType });
  });

  it('links an extra in a season directory to the series', () => {
    expect(parseMediaPath('Northbound/Season 2/Extras/Bloopers.mkv')).toMatchObject({
      kind: 'episode',
      name: 'Northbound',
      extraType: 'extra',
    });
  });
});

describe('camera clips', () => {
  it.each([
    'IMG_4471',
    'PXL_20230704_101500123',
    'GX010042',
    '2023-07-04 10.15.00',
    'WhatsApp Video 2023-07-04 at 10.15.00',
  ])('keeps the name %s', (name) => {
    expect(parseMediaPath(`Italy (2019)/${name}.mp4`)).toMatchObject({
      kind: 'movie',
      name,
      isCameraClip: true,
    });
  });

  it('does not take a movie that begins like a camera prefix', () => {
    expect(parseMediaPath('Sam_2017_1080p.mkv').isCameraClip).toBe(false);
  });
});
