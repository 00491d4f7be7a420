import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../../src/app/ToastHost';
import { paperTheme } from '../../src/styles/theme';

/** The providers that every component needs, for Testing Library's `wrapper` option. */
export function ThemeWrapper({ children }) {
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={paperTheme}>
        <ToastHost>{children}</ToastHost>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
