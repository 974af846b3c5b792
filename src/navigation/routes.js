import { accountRoutes } from '../screens/account/accountRoutes';
import { backupRoutes } from '../screens/backup/backupRoutes';
import { collectionsRoutes } from '../screens/collections/collectionsRoutes';
import { libraryRoutes } from '../screens/library/libraryRoutes';
import { nearbyRoutes } from '../screens/nearby/nearbyRoutes';
import { playerRoutes } from '../screens/player/playerRoutes';
import { settingsRoutes } from '../screens/settings/settingsRoutes';
import { sourcesRoutes } from '../screens/sources/sourcesRoutes';
import { systemRoutes } from '../screens/system/systemRoutes';
import { uploadRoutes } from '../screens/upload/uploadRoutes';

/**
 * @typedef {object} StackRoute
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {import('@react-navigation/native-stack').NativeStackNavigationOptions} [options]
 * @property {boolean} [isImmersive] Fills the window, with no side rail, side insets or activity bars.
 */

/** @type {StackRoute[]} Every screen that is pushed above the tabs. */
export const STACK_ROUTES = [
  ...libraryRoutes,
  ...uploadRoutes,
  ...playerRoutes,
  ...settingsRoutes,
  ...nearbyRoutes,
  ...collectionsRoutes,
  ...sourcesRoutes,
  ...accountRoutes,
  ...backupRoutes,
  ...systemRoutes,
];
