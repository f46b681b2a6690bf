import { render, screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { ToastHost } from '@/components/Toast';

it.each([
  [false, 146],
  [true, 380],
])('when a keyboard of height 300 has isVisible=%s, has bottomOffset=%i', (isVisible, expectedOffset) => {
  const keyboardState = { ...KeyboardController.state(), isVisible, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  render(<ToastHost />);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(expectedOffset);
});
