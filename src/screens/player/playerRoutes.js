import { PlayerScreen } from './PlayerScreen';

export const playerRoutes = [
  {
    name: 'Player',
    component: PlayerScreen,
    isImmersive: true,
    // A swipe from the edge must not close the video.
    options: {
      animation: 'fade',
      gestureEnabled: false,
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
    },
  },
];
