import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Languages from 'lucide-react-native/icons/languages';

import { ListGroup } from '../../components';
import { getLanguageName } from '../../domain/playback/languages';
import { useServices } from '../../hooks/useServices';
import { OptionSettingRow } from './SettingRows';

const LANGUAGE_CODES = (
  'ar bg bn ca cs da de el en es et fa fi fr he hi hr hu id is it ja ko lt lv ms nl no pl pt ro ru sk sl sr sv ' +
  'sw ta te th tl tr uk ur vi zh'
).split(' ');

function listLanguageOptions() {
  return LANGUAGE_CODES.map((value) => ({ value, label: getLanguageName(value) })).sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

/** The preferred audio and subtitle languages, and the language of looked-up titles where there is a provider. */
export function LanguageSection() {
  const { fixMatch } = useServices();
  const languageOptions = listLanguageOptions();
  return (
    <ListGroup
      title="Languages"
      footer="A track that you choose in the player is remembered for that movie or series."
    >
      <OptionSettingRow
        settingKey="preferredAudioLanguage"
        icon={AudioLines}
        tint="blue"
        title="Audio"
        options={[{ value: null, label: 'Video’s default' }, ...languageOptions]}
      />
      <OptionSettingRow
        settingKey="preferredSubtitleLanguage"
        icon={Captions}
        tint="teal"
        title="Subtitles"
        options={[{ value: null, label: 'Off' }, ...languageOptions]}
      />
      {fixMatch.canSearchOnline ? (
        <OptionSettingRow
          settingKey="metadataLanguage"
          icon={Languages}
          tint="pink"
          title="Metadata"
          options={languageOptions}
        />
      ) : null}
    </ListGroup>
  );
}
