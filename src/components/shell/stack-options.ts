export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26, a rightward drag anywhere on a screen goes back by default, which competes with maps and galleries.
  fullScreenGestureEnabled: false,
};
