import { ScrollView, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { InlinePrompts } from '../overlays/PlayerPrompts';
import { ContentsButtons, OptionButtons, RotateButton } from './OptionButtons';
import { PlayerTitle } from './PlayerTitle';
import { SeekBar } from './SeekBar';
import { TimeDisplay } from './TimeDisplay';
import { TopBar } from './TopBar';
import { TransportButtons } from './TransportButtons';

const MIN_LABELLED_WIDTH_PT = 840;

/** The controls over a video that fills the window. */
export function LandscapeControls() {
  const { isTablet, width } = useLayout();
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
            <OptionButtons />
            <ContentsButtons hasLabels={width >= MIN_LABELLED_WIDTH_PT} />
          </ScrollView>
        </View>
      </View>
    </View>
  );
}
