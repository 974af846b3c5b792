import { Screen } from '../../components';

export function MoreScreen() {
  return <Screen isTab title="More" />;
}
