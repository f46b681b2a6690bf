import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useBackButton } from '@/hooks/useBackButton';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Draws sheets and dialogs above the screens and hides the screens from screen readers meanwhile. A native
 * modal is not used, because iOS cannot present a picker or the share sheet while one is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

interface OverlayProps {
  onClose(): void;
  children: ReactNode;
}

function OpenOverlay({ onClose, children }: OverlayProps): ReactNode {
  const setOverlayCount = use(SetOverlayCountContext);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
  return (
    <Portal>
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(120)}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

/** Shows `children` above the app while the screen that renders it is the current one. */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() ? <OpenOverlay {...props} /> : null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
