import type { WebViewProps } from '../../src/services/Services';

import { useEffect, useRef } from 'react';

import { isRedirect } from '../../src/native/redirects';

/** A page cannot read the address of a cross-origin frame, so the sandbox's redirect page posts `{url}` to it. */
export function IframeWebView({ url, accessibilityLabel, redirectUrl, onRedirect, onLoadEnd }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent) {
      if (source === frameRef.current?.contentWindow && isRedirect(String(data?.url), redirectUrl)) {
        onRedirect?.(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [redirectUrl, onRedirect]);

  return (
    <iframe
      ref={frameRef}
      src={url}
      title={accessibilityLabel}
      allow="autoplay; fullscreen"
      onLoad={() => onLoadEnd?.()}
      style={{ flex: 1, border: 0 }}
    />
  );
}
