import CirclePlay from 'lucide-react-native/icons/circle-play';
import Film from 'lucide-react-native/icons/film';
import Unlink from 'lucide-react-native/icons/unlink';

import { Button, EmptyState, Screen } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const PROBLEMS = {
  missingTitle: {
    icon: Film,
    title: 'No longer in your library',
    message: 'This shortcut’s title was deleted, or its files moved to another title.',
  },
  nothingToResume: {
    icon: CirclePlay,
    title: 'Nothing to resume',
    message: 'Start a movie or an episode, and this shortcut takes you back to where you stopped.',
  },
  unknownLink: {
    icon: Unlink,
    title: 'Can’t open this link',
    message: 'It may be incomplete, or made for a newer version of Kinora.',
  },
};

/** The route `LinkProblem { reason, titleName? }`: a link or shortcut that leads nowhere. */
export function LinkProblemScreen({ navigation, route }) {
  const { reason, titleName } = route.params;
  const problem = PROBLEMS[reason];
  useAnnouncement(problem.title);
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'Library' });
  const searchForTitle = () =>
    navigation.navigate('Tabs', { screen: 'Search', params: { query: titleName } });
  return (
    <Screen title="Shortcut">
      <EmptyState {...problem} actionLabel="Go to Library" onAction={openLibrary}>
        {titleName ? <Button label="Search for it" variant="text" onPress={searchForTitle} /> : null}
      </EmptyState>
    </Screen>
  );
}
