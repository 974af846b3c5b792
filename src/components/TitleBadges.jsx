import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { getFormatLabels } from '../domain/describeTitle';
import { Badge } from './Chip';

/** A title's rating, age rating and format, as a wrapping row of badges. */
export function TitleBadges({ title, children }) {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {title.rating ? <Badge icon={Star} label={title.rating.toFixed(1)} /> : null}
      {[title.certification, ...getFormatLabels(title.format)].filter(Boolean).map((label) => (
        <Badge key={label} label={label} />
      ))}
      {children}
    </View>
  );
}
