import { Screen } from '../../components';
import { SyncSection } from '../account/SyncSection';
import { SystemSearchSection } from '../system/SystemSearchSection';
import { AppearanceSection } from './AppearanceSection';
import { LanguageSection } from './LanguageSection';
import { PlaybackSection } from './PlaybackSection';
import { SubtitleStyleSection } from './SubtitleStyleSection';

/** The route `Settings`. Every change is saved and applied at once. */
export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AppearanceSection />
      <PlaybackSection />
      <LanguageSection />
      <SubtitleStyleSection />
      <SyncSection />
      <SystemSearchSection />
    </Screen>
  );
}
