import WifiOff from 'lucide-react-native/icons/wifi-off';

import { ErrorState } from '../../../components';
import { describeNearbyError } from '../wording';

/** Says why a shared library cannot be read, and offers a retry. */
export function SharedLibraryError({ query, deviceName }) {
  return (
    <ErrorState
      icon={WifiOff}
      title="Can’t open this library"
      message={describeNearbyError(query.error, deviceName)}
      onRetry={query.refetch}
    />
  );
}
