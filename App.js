import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/app/GestureRoot';
import { keepAppOffline } from './src/app/keepAppOffline';
import { reloadOnPageRestore } from './src/app/reloadOnPageRestore';
import { startCrashReports } from './src/app/startCrashReports';
import { ToastHost } from './src/app/ToastHost';
import { useLettering } from './src/app/useLettering';
import { Splash } from './src/components/Splash';
import { settings } from './src/config/settings';
import { settingsProblems } from './src/domain/settingsProblems';
import { CrashBoundary } from './src/layouts/CrashBoundary';
import { RootStack } from './src/navigation/RootStack';
import { SetupProblems } from './src/screens/SetupProblems';
import { colors, paperTheme } from './src/styles/theme';

function Content() {
  if (!useLettering()) return <Splash />;
  const problems = settingsProblems(settings);
  return problems.length ? <SetupProblems problems={problems} /> : <RootStack />;
}

export default function App() {
  useEffect(() => {
    startCrashReports();
    keepAppOffline();
    reloadOnPageRestore();
  }, []);
  return (
    <GestureRoot style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme}>
          <CrashBoundary>
            <ToastHost>
              <Content />
            </ToastHost>
          </CrashBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
