const PHONE_INSETS = { top: 54, bottom: 34, left: 0, right: 0 };

/** Window sizes and safe areas in points. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: PHONE_INSETS },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 54, right: 54 } },
};
