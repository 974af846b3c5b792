import { fetch } from 'expo/fetch';
import * as Device from 'expo-device';
import { VideoAirPlayButton } from 'expo-video';
import { Platform } from 'react-native';

import { aesGcm } from './aesGcm';
import { createLiveActivityControls } from './createLiveActivityControls';
import { createMdns } from './createMdns';
import { createMediaNotificationControls } from './createMediaNotificationControls';
import { udp } from './udp';

function describeThisDevice() {
  return {
    // Since iOS 16 the device name is just "iPhone" or "iPad", which says less than the model.
    name: (Platform.OS === 'ios' ? Device.modelName : Device.deviceName) || 'Kinora',
    formFactor: Device.deviceType === Device.DeviceType.TABLET ? 'tablet' : 'phone',
  };
}

/** @returns {import('../../services/nearby/nearbyAdapters').NearbyAdapters} */
export function createNearbyAdapters() {
  return {
    describeThisDevice,
    lanFetch: fetch,
    aesGcm,
    mdns: createMdns(),
    udp,
    lockScreenControls:
      Platform.OS === 'ios' ? createLiveActivityControls() : createMediaNotificationControls(),
    AirPlayPicker: Platform.OS === 'ios' ? VideoAirPlayButton : null,
    extraNearbyTransports: [],
  };
}
