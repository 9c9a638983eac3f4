import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, Toasts } from '../components/UI';
import { fontFiles } from '../constants/fontFiles';
import { colors, PHONE_WIDTH } from '../constants/theme';
import { ServerData } from '../contexts/ServerData';
import { Root } from './Root';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <View role="main" style={styles.phone}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <ErrorBoundary>
            <ServerData>
              <Root />
            </ServerData>
          </ErrorBoundary>
          <Toasts />
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.divider },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: Platform.select({ web: PHONE_WIDTH }),
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
