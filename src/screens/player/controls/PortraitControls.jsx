import { View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { InlinePrompts } from '../overlays/PlayerPrompts';
import { ContentsButtons, OptionButtons, RotateButton } from './OptionButtons';
import { PlayerTitle } from './PlayerTitle';
import { SeekBar } from './SeekBar';
import { TimeDisplay } from './TimeDisplay';
import { TopBar } from './TopBar';
import { TransportButtons } from './TransportButtons';

const MIN_SPACIOUS_HEIGHT_PT = 760;
const MIN_REGULAR_WIDTH_PT = 375;

/** The controls below the video, within reach of the thumb. */
export function PortraitControls() {
  const { width, height, fontScale } = useLayout();
  const isSpacious = height >= MIN_SPACIOUS_HEIGHT_PT;
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH_PT;
  return (
    <View pointerEvents="box-none" className="flex-1 justify-between">
      <TopBar />
      <View
        pointerEvents="box-none"
        className={`w-full max-w-[720px] self-center ${isSpacious ? 'gap-5' : 'gap-2'}`}
      >
        <View pointerEvents="box-none" className="px-2">
          <InlinePrompts className="pb-3" />
          <View pointerEvents="box-none" className="flex-row items-center gap-2">
            <View pointerEvents="none" className="flex-1">
              <PlayerTitle variant="title" lineCount={isSpacious ? 2 : 1} />
            </View>
            {isCompact ? null : <ContentsButtons />}
            <RotateButton />
          </View>
          <SeekBar />
          <View pointerEvents="none" className="-mt-2">
            <TimeDisplay />
          </View>
        </View>
        <TransportButtons />
        <View pointerEvents="box-none" className="flex-row flex-wrap justify-center gap-2">
          <OptionButtons isCompact={isCompact} />
          {isCompact ? <ContentsButtons /> : null}
        </View>
      </View>
    </View>
  );
}
