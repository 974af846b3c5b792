import { ScrollView, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { InlinePrompts } from '../overlays/PlayerPrompts';
import { ContentsButtons, OptionButtons, RotateButton } from './OptionButtons';
import { MAX_CONTROL_FONT_SCALE } from './PillButton';
import { PlayerTitle } from './PlayerTitle';
import { SeekBar } from './SeekBar';
import { TimeDisplay } from './TimeDisplay';
import { TopBar } from './TopBar';
import { TransportButtons } from './TransportButtons';

const MIN_LABELLED_WIDTH_PT = 840;
const MIN_REGULAR_WIDTH_PT = 660;

/** The controls over a video that fills the window. */
export function LandscapeControls() {
  const { isTablet, width, fontScale } = useLayout();
  const textWidth = width / Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return (
    <View pointerEvents="box-none" className="flex-1 justify-between">
      <TopBar action={<RotateButton />}>
        <PlayerTitle variant={isTablet ? 'title' : 'heading'} />
      </TopBar>
      <View pointerEvents="box-none" className={`absolute inset-0 justify-center ${isTablet ? '' : 'pb-12'}`}>
        <TransportButtons />
      </View>
      <View pointerEvents="box-none">
        <InlinePrompts className="pr-12" />
        <SeekBar />
        <View pointerEvents="box-none" className="flex-row items-center gap-4">
          <TimeDisplay isStacked />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end', gap: 8 }}
          >
            <OptionButtons isCompact={textWidth < MIN_REGULAR_WIDTH_PT} />
            <ContentsButtons hasLabels={textWidth >= MIN_LABELLED_WIDTH_PT} />
          </ScrollView>
        </View>
      </View>
    </View>
  );
}
