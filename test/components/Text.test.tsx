import { render, screen } from '@testing-library/react-native';
import { Text } from '@/components/Text';

it('passes aria-live as the prop that the native Text reads', () => {
  render(<Text aria-live="polite">3 selected</Text>);
  expect(screen.getByText('3 selected')).toHaveProp('accessibilityLiveRegion', 'polite');
});
