import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { useLinkListener } from '../hooks/useLinkListener.js';

const OverlayCountContext = createContext(null);

/** Wraps the screens, and hides them from screen readers while an Overlay covers them. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/**
 * Renders `children` above all screens while mounted; Android's Back and an incoming link call
 * `onDismiss`. They render at the root, outside the navigation and form contexts.
 */
export function Overlay({ onDismiss, children }) {
  const setOverlayCount = useContext(OverlayCountContext);
  useBackHandler(onDismiss);
  useLinkListener(() => onDismiss());

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
