import { CollectionScreen } from './CollectionScreen';
import { CollectionsScreen } from './CollectionsScreen';
import { EditCollectionScreen } from './EditCollectionScreen';
import { LikedScreen, WatchlistScreen } from './ListScreens';

export const collectionsRoutes = [
  { name: 'Collections', component: CollectionsScreen },
  { name: 'Collection', component: CollectionScreen },
  { name: 'EditCollection', component: EditCollectionScreen },
  { name: 'Watchlist', component: WatchlistScreen },
  { name: 'Liked', component: LikedScreen },
];
