import * as ExpoNotifications from 'expo-notifications';

const CHANNEL_ID = 'downloads';

/** @returns {import('../../services/sources/sourcesAdapters').Notifications} */
export function createNotifications() {
  return {
    async requestPermission() {
      // Android 13 shows its permission prompt only once a channel exists. iOS ignores channels.
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Downloads',
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
      const { granted } = await ExpoNotifications.requestPermissionsAsync();
      return granted;
    },

    async showNotification(content) {
      // Without a handler, a notification is dropped while the app is in the foreground.
      ExpoNotifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
      });
      await ExpoNotifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
    },
  };
}
