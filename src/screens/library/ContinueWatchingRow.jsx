import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';

import {
  ActionSheet,
  Artwork,
  CardCaption,
  CornerLabel,
  IconButton,
  PlayMark,
  ProgressMark,
  ROW_CARD_WIDTHS,
  TitleRow,
  Touchable,
  UnavailableMark,
} from '../../components';
import {
  describeEpisode,
  describeResumeOrigin,
  describeTimeLeft,
  getWatchedFraction,
  UNAVAILABLE_LABELS,
} from '../../domain/describeTitle';
import { joinDetails } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { usePlayFile } from '../../hooks/usePlayFile';
import { useServices } from '../../hooks/useServices';

function ResumeCard({ title, onOpenMenu }) {
  const playFile = usePlayFile();
  const { resume } = title;
  const detail = joinDetails(describeEpisode(resume), describeTimeLeft(resume) ?? 'Up next');
  const origin = describeResumeOrigin(resume);
  return (
    <View style={{ width: ROW_CARD_WIDTHS.wide }}>
      <Touchable
        aria-label={[`Continue ${title.name}`, detail, origin, UNAVAILABLE_LABELS[resume.availability]]
          .filter(Boolean)
          .join(', ')}
        onPress={() => playFile(resume.fileId, resume.availability)}
        onLongPress={onOpenMenu}
      >
        <Artwork
          uri={title.backdropUri ?? title.frameUri ?? title.posterUri}
          name={title.name}
          hasName={false}
          shape="wide"
          width={ROW_CARD_WIDTHS.wide}
        >
          <PlayMark className="bottom-5 left-2" />
          {origin ? <CornerLabel label={origin} /> : null}
          <ProgressMark progress={getWatchedFraction(resume)} />
          <UnavailableMark availability={resume.availability} />
        </Artwork>
        <View className="pr-9">
          <CardCaption name={title.name} detail={detail} />
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${title.name}`}
        variant="plain"
        onPress={onOpenMenu}
        className="absolute -right-1.5 bottom-0"
      />
    </View>
  );
}

/** Half-watched titles and next episodes. A press plays; the menu opens Detail or clears the entry. */
export function ContinueWatchingRow({ titles }) {
  const navigation = useNavigation();
  const { viewing } = useServices();
  const [menu, setMenu] = useState({ isOpen: false, title: null });
  const dismiss = useAction(({ id }) => viewing.dismissFromContinueWatching(id));
  const markSeen = useAction(({ kind, id, resume }) =>
    kind === 'series' ? viewing.setFilesSeen([resume.fileId], true) : viewing.setTitlesSeen([id], true),
  );
  return (
    <>
      <TitleRow
        heading="Continue Watching"
        shape="wide"
        titles={titles}
        renderCard={(title) => (
          <ResumeCard title={title} onOpenMenu={() => setMenu({ isOpen: true, title })} />
        )}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        title={menu.title?.name}
        actions={[
          {
            label: 'Details',
            icon: Info,
            onPress: () => navigation.navigate('Detail', { titleId: menu.title.id }),
          },
          {
            label: menu.title?.kind === 'series' ? 'Mark episode seen' : 'Mark seen',
            icon: CircleCheck,
            tint: 'green',
            onPress: () => markSeen.run(menu.title),
          },
          {
            label: 'Remove from Continue Watching',
            icon: EyeOff,
            tint: 'amber',
            onPress: () => dismiss.run(menu.title),
          },
        ]}
      />
    </>
  );
}
