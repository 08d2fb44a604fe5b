import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/**
 * Returns the ref of a scroll view that keeps its focused field above the keyboard.
 * `offset` is the scroll view's distance from the top of the screen, plus the space to leave under the field.
 */
export function useScrollToFocusedField(offset: number): RefObject<BottomSheetScrollViewMethods | null> {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (field) {
        scrollViewRef.current
          ?.getScrollResponder()
          ?.scrollResponderScrollNativeHandleToKeyboard(field, offset, true);
      }
    });
    return () => subscription.remove();
  }, [offset]);

  return scrollViewRef;
}
