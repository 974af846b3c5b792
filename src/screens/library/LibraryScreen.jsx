import { Screen } from '../../components';

export function LibraryScreen() {
  return <Screen isTab title="Library" />;
}
