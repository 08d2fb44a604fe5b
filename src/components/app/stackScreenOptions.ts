import { colors } from '@/theme/theme';

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.surface },
  // From iOS 26 a swipe anywhere goes back by default, which competes with sliders and maps.
  fullScreenGestureEnabled: false,
};
