import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ThemeWrapper } from '../../../dev/testing/ThemeWrapper';
import { Field } from '.';

test('a validation error is announced to the screen reader', () => {
  render(<Field label="E-mail" error="Enter your e-mail." />, { wrapper: ThemeWrapper });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your e-mail.');
});
