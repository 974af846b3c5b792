import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import {
  describeEpisode,
  describeTimeLeft,
  getWatchedFraction,
  UNAVAILABLE_LABELS,
} from '../domain/describeTitle';
import { usePlayFile } from '../hooks/usePlayFile';
import { Button } from './Button';
import { PlayButton } from './PlayButton';

/** Plays or resumes `title`. If its file is out of reach, it says why and leads to Sources. */
export function TitlePlayButton({ title: { resume }, className }) {
  const navigation = useNavigation();
  const playFile = usePlayFile();
  if (resume.availability !== 'available') {
    return (
      <Button
        variant="secondary"
        icon={CloudOff}
        label={UNAVAILABLE_LABELS[resume.availability]}
        accessibilityHint="Opens Sources"
        onPress={() => navigation.navigate('Tabs', { screen: 'Sources' })}
        className={className}
      />
    );
  }
  return (
    <PlayButton
      label={[resume.positionSec > 0 ? 'Resume' : 'Play', describeEpisode(resume)].filter(Boolean).join(' ')}
      detail={describeTimeLeft(resume)}
      progress={getWatchedFraction(resume)}
      onPress={() => playFile(resume.fileId, resume.availability)}
      className={className}
    />
  );
}
