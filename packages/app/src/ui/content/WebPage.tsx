import type { WebViewProps } from '../../services/Services';

import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Spinner } from '../feedback/Spinner';
import { createThemedStyles } from '../theme';

const PAGE_TIMEOUT_MS = 15_000;

interface WebPageProps extends Omit<WebViewProps, 'onLoadEnd'> {
  /** Called when the page fails or times out. */
  onError: () => void;
}

/** A web view that is covered by a spinner until its page has loaded. */
export function WebPage(props: WebPageProps) {
  const styles = useStyles();
  const { WebView } = useServices();
  const [isLoading, setIsLoading] = useState(true);
  const handleTimeout = useEffectEvent(props.onError);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => handleTimeout(), PAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return (
    <View style={styles.container}>
      <WebView {...props} onLoadEnd={() => setIsLoading(false)} />
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  overlay: { backgroundColor: colors.background },
}));
