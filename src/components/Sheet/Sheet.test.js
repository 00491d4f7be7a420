import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeWrapper } from '../../../dev/testing/ThemeWrapper';
import { useToast } from '../../context/ToastContext';
import { Button } from '../Button';
import { Sheet } from '.';

jest.useFakeTimers();

const NavigationWrapper = ({ children }) => (
  <ThemeWrapper>
    <NavigationContainer>{children}</NavigationContainer>
  </ThemeWrapper>
);

function CopyButton() {
  const showToast = useToast();
  return <Button label="Copy" onPress={() => showToast('Copied')} />;
}

test('a sheet that replaces another is presented, after a delay on iOS only', async () => {
  render(<Sheet key="first" title="First" />, { wrapper: NavigationWrapper });

  screen.rerender(<Sheet key="second" title="Second" />);

  expect(screen.queryAllByText('Second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test("a toast is rendered once, inside the open sheet's Modal", () => {
  render(<CopyButton />, { wrapper: NavigationWrapper });
  screen.rerender(
    <Sheet title="Message">
      <CopyButton />
    </Sheet>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  expect(screen.getAllByText('Copied')).toHaveLength(1);
  expect(within(screen.getByLabelText('Message')).getByText('Copied')).toBeOnTheScreen();
});
