import { DetailScreen } from '../detail/DetailScreen';
import { FixMatchScreen } from '../fixMatch/FixMatchScreen';
import { NeedsMatchScreen } from '../fixMatch/NeedsMatchScreen';
import { TitleGridScreen } from '../titleGrid/TitleGridScreen';

/** @type {import('../../navigation/routes').StackRoute[]} */
export const libraryRoutes = [
  { name: 'Detail', component: DetailScreen },
  { name: 'TitleGrid', component: TitleGridScreen },
  { name: 'FixMatch', component: FixMatchScreen },
  { name: 'NeedsMatch', component: NeedsMatchScreen },
];
