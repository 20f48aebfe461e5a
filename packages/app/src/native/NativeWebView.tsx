import type { WebViewProps } from '../services/Services';

import { useRef } from 'react';
import { WebView } from 'react-native-webview';

import { isRedirect } from './redirects';

const MIN_SERVER_ERROR_STATUS = 500;

export function NativeWebView({ url, accessibilityLabel, redirectUrl, onRedirect, onLoadEnd, onError }: WebViewProps) {
  const reportedUrlRef = useRef<string | null>(null);

  /** Reports a redirect once, and returns whether the web view may load the address. */
  function handleNavigation(navigation: { url: string }): boolean {
    if (!isRedirect(navigation.url, redirectUrl)) return true;
    if (reportedUrlRef.current !== navigation.url) onRedirect?.(navigation.url);
    reportedUrlRef.current = navigation.url;
    return false;
  }

  function handleError() {
    if (reportedUrlRef.current === null) onError?.();
  }

  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ uri: url }}
      // A broker's cookies must not sign in the next user of this phone.
      incognito
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not ask before every navigation that follows a form's POST.
      onNavigationStateChange={handleNavigation}
      onLoadEnd={() => onLoadEnd?.()}
      onError={handleError}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS && handleError()}
    />
  );
}
