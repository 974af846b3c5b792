import { View } from 'react-native';

import { Text } from '../../../components';
import { joinDetails } from '../../../domain/format';
import { findChapterIndex, getChapterName } from '../../../domain/playback/chapters';
import { usePlayback } from '../../../hooks/usePlayback';
import { MAX_CONTROL_FONT_SCALE } from './PillButton';

function selectDetails({ status, playable, positionSec }) {
  if (!playable) return '';
  const showsChapter = !playable.isEpisode && status !== 'error';
  const chapterIndex = showsChapter ? findChapterIndex(playable.chapters, positionSec) : -1;
  return joinDetails(
    playable.subtitle,
    chapterIndex !== -1 && getChapterName(playable.chapters, chapterIndex),
  );
}

/** The name of what plays, above its episode, or its year and current chapter. */
export function PlayerTitle({ variant, lineCount = 1 }) {
  const name = usePlayback((state) => state.playable?.name);
  const details = usePlayback(selectDetails);
  if (!name) return null;
  return (
    <View>
      <Text
        role="heading"
        variant={variant}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {name}
      </Text>
      {details ? (
        <Text
          variant="secondary"
          color="#E4E4EE"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {details}
        </Text>
      ) : null}
    </View>
  );
}
