import { AccessibilityInfo } from 'react-native';

export type ScreenReaderCapability = {
  /** Reports whether VoiceOver or TalkBack is on, at first and on each change. Returns the unsubscribe function. */
  watchStatus: (listener: (isEnabled: boolean) => void) => () => void;
};

export const nativeScreenReader: ScreenReaderCapability = {
  watchStatus(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
