import { useNavigation } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { ListRow } from '../../components';
import { useTitleCount } from '../../hooks/useLibrary';

/** The row of More that counts and opens the unmatched titles. */
export function NeedsMatchRow() {
  const navigation = useNavigation();
  const { data: titleCount } = useTitleCount({ shelf: 'unmatched' });
  return (
    <ListRow
      icon={WandSparkles}
      tint="amber"
      title="Needs a match"
      value={titleCount || null}
      onPress={() => navigation.navigate('NeedsMatch')}
    />
  );
}
