import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  TextInput,
} from 'react-native';

import {
  FOCUS_CLEARANCE,
  ModalSheet,
  ModalWindow,
  NumberField,
  TextField,
  useScrollToFocus,
} from '.';

afterEach(() => {
  jest.clearAllMocks();
});

describe('ModalSheet', () => {
  const onClose = jest.fn();
  const sheet = (
    <ModalSheet title="Rename" onClose={onClose}>
      <TextField label="Name" autoFocus />
    </ModalSheet>
  );

  it('shares the native modal of an enclosing ModalWindow', () => {
    render(
      <ModalWindow label="Save" onRequestClose={onClose}>
        {sheet}
      </ModalWindow>,
    );
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('closes on the escape gesture of a screen reader', () => {
    render(sheet);
    fireEvent(screen.getByText('Rename'), 'accessibilityEscape');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('replaces autoFocus with a delayed focus on Android only', () => {
    render(sheet);
    const { props, instance } = screen.UNSAFE_getByType(TextInput);
    act(() => jest.runOnlyPendingTimers());
    const isAndroid = Platform.OS === 'android';
    expect(Boolean(props.autoFocus)).toBe(!isAndroid);
    expect(instance.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

describe('useScrollToFocus', () => {
  const VIEW_Y = 100;
  const INPUT_HEIGHT = 48;
  const OFFSET_Y = 30;

  function createNativeView(y, height) {
    return { measureInWindow: (callback) => callback(0, y, 390, height) };
  }

  /** Focuses an input that lies `inputTop` below the scroll view's top, and returns `scrollTo`. */
  function focusInput({ inputTop, viewHeight = 300, isKeyboardVisible = true }) {
    const input = createNativeView(VIEW_Y + inputTop, INPUT_HEIGHT);
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    const scrollTo = jest.fn();
    const { ref, onScroll, onFocus } = renderHook(useScrollToFocus).result.current;
    ref.current = { scrollTo, getNativeScrollRef: () => createNativeView(VIEW_Y, viewHeight) };
    onScroll({ nativeEvent: { contentOffset: { y: OFFSET_Y } } });
    onFocus();
    return scrollTo;
  }

  it('reveals the clearance under an input at the bottom edge', () => {
    const scrollTo = focusInput({ inputTop: 300 - INPUT_HEIGHT });
    expect(scrollTo).toHaveBeenCalledWith({ y: OFFSET_Y + FOCUS_CLEARANCE });
  });

  it('keeps the input in a view that is too short for the clearance', () => {
    const scrollTo = focusInput({ inputTop: 200, viewHeight: 60 });
    expect(scrollTo).toHaveBeenCalledWith({ y: OFFSET_Y + 200 });
  });

  it('does not scroll when the input and its clearance are visible', () => {
    expect(focusInput({ inputTop: 20 })).not.toHaveBeenCalled();
  });

  it('does not scroll without a keyboard', () => {
    expect(focusInput({ inputTop: 280, isKeyboardVisible: false })).not.toHaveBeenCalled();
  });
});

it('announces a field error on iOS, which has no live regions', () => {
  render(<TextField label="Name" error="Enter a name." />);
  const expectedCalls = Platform.OS === 'ios' ? [['Enter a name.']] : [];
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});

it('blurs a numeric input when the keyboard hides, on Android only', () => {
  render(<NumberField label="Angle" text="90" onCommit={jest.fn()} />);
  fireEvent(screen.getByLabelText('Angle'), 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  const { instance } = screen.UNSAFE_getByType(TextInput);
  expect(instance.blur).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
