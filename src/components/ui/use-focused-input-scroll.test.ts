import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type HostInstance, type ScrollView } from 'react-native';
import { useFocusedInputScroll } from './use-focused-input-scroll';

/** Shows the keyboard below a scroll view that ends at y = 400 and is scrolled by 100, and returns its `scrollTo`. */
function showKeyboard({
  inputBottom,
  containsInput = true,
}: {
  inputBottom: number;
  containsInput?: boolean;
}) {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const viewport = {
    scrollTop: 100,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  const scrollView = { scrollTo: jest.fn(), getNativeScrollRef: () => viewport };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  renderHook(() => useFocusedInputScroll({ current: scrollView as unknown as ScrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

it('scrolls a covered input into view, with a margin', () => {
  expect(showKeyboard({ inputBottom: 600 })).toHaveBeenCalledWith({ y: 332 });
});

it('does not scroll for a visible input', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

it('does not scroll for an input of another screen or of a sheet', () => {
  expect(showKeyboard({ inputBottom: 600, containsInput: false })).not.toHaveBeenCalled();
});
