import {useState, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaListener,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import {PortalHost} from '../components/sheets/Portal';
import {ErrorBoundary} from '../components/states/ErrorBoundary';
import {ToastHost} from '../components/ToastHost';
import {createThemedStyles} from '../helpers/theme';

/** What surrounds every screen: background, keyboard and safe area insets, error boundary, sheets and the toast. */
export function ScreenFrame({
  isModal,
  children,
}: PropsWithChildren<{isModal: boolean}>) {
  const styles = useThemedStyles();
  // The keyboard is measured from the window, and the screen starts below the native top bar.
  // The listener's frame, unlike measureInWindow, does not depend on a transition in progress.
  const [windowOffsetY, setWindowOffsetY] = useState(0);

  return (
    <GestureHandlerRootView>
      <SafeAreaListener
        onChange={({frame}) => setWindowOffsetY(frame.y)}
        style={styles.frame}>
        {/* On Android the navigation library pads the screen for the keyboard. */}
        <KeyboardAvoidingView
          enabled={Platform.OS === 'ios'}
          behavior="padding"
          keyboardVerticalOffset={windowOffsetY}
          style={styles.fill}>
          <SafeAreaProvider>
            <ErrorBoundary isModal={isModal}>
              <PortalHost>
                <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
              </PortalHost>
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </SafeAreaListener>
    </GestureHandlerRootView>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
}));
