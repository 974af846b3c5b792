import { joinDetails } from '../../domain/format';
import { describeTrack } from '../../domain/playback/tracks';

/** Adds a one-line `label` to each track: its language, and its name only where two would read the same. */
export function labelTracks(tracks) {
  const descriptions = tracks.map(describeTrack);
  return tracks.map((track, index) => {
    const { label, detail } = descriptions[index];
    const isAmbiguous = descriptions.filter((description) => description.label === label).length > 1;
    return { ...track, label: isAmbiguous ? joinDetails(label, detail) : label };
  });
}
