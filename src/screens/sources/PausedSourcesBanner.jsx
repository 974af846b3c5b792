import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';

import { Banner, Button, OptionSheet, Text } from '../../components';
import { formatCount } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useDeferredSheetAction } from '../../hooks/useDeferredSheetAction';
import { useServices } from '../../hooks/useServices';

/** Lets the viewer pick the active one among `sources` of one category, when the tier pauses some. */
export function PausedSourcesBanner({ sources, noun }) {
  const navigation = useNavigation();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { closeAndRun, onClosed } = useDeferredSheetAction(() => setIsOpen(false));
  const activation = useAction((sourceId) => services.sources.activateSource(sourceId));
  const pausedCount = sources.filter(({ isPaused }) => isPaused).length;
  if (pausedCount === 0) return null;

  const openPaywall = () => navigation.navigate('Paywall', { feature: 'sources' });
  return (
    <>
      <Banner
        tone="info"
        icon={CirclePause}
        title={`${formatCount(pausedCount, noun)} paused`}
        message={`The free plan keeps one ${noun} active.`}
        actionLabel="Choose"
        onAction={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onClosed={onClosed}
        title="Which stays active?"
        options={sources.map(({ id, label, fileCount }) => ({
          value: id,
          label,
          detail: formatCount(fileCount, 'video'),
        }))}
        value={sources.find(({ isPaused }) => !isPaused)?.id}
        onChange={activation.run}
      >
        <Text variant="secondary" color="muted">
          Paused sources keep their videos and your progress, and their downloads still play.
        </Text>
        <Button label="Keep them all with Pro" variant="tinted" onPress={() => closeAndRun(openPaywall)} />
      </OptionSheet>
    </>
  );
}
