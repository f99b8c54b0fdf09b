import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type HostInstance, type ScrollView } from 'react-native';

/** Keeps the error text below the input visible. */
const INPUT_MARGIN = 32;

function scrollToFocusedInput(scrollView: ScrollView): void {
  // The declared type omits null, which is returned when no input has focus.
  const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
  const viewport = scrollView.getNativeScrollRef();
  if (input === null || !viewport?.contains(input)) return;

  const overflow =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) scrollView.scrollTo({ y: viewport.scrollTop + overflow });
}

/** Keeps the focused input visible: on iOS, a scroll view that `KeyboardAvoidingView` shrinks keeps its offset. */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) scrollToFocusedInput(scrollRef.current);
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
