/** Apple's reason codes. The app must repeat those of its static libraries. */
const REASONS_BY_API_CATEGORY = {
  // The app's own files, and files that the viewer has granted access to.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Checking for free space before a write, and showing it.
  DiskSpace: ['E174.1', '85F4.1'],
  // The app's own defaults, and those that it shares with its extensions.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Measuring elapsed time.
  SystemBootTime: ['35F9.1'],
};

/** What the backend stores for a viewer who signs in. Progress and lists count as product interaction. */
const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'DeviceID', 'ProductInteraction', 'PurchaseHistory'];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

module.exports = { PRIVACY_MANIFEST };
