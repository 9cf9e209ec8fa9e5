import { useRef, useState, type ReactNode } from "react";
import { WebView } from "react-native-webview";

import { isHttpUrl, upgradeToHttps } from "@/domain/url/http-url";
import { useHardwareBack } from "@/lib/use-hardware-back";
import type { WebPageProps } from "@/models/dependencies";

export function EmbeddedWebPage({ url, isFocused, onProgress, onError }: WebPageProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = (): void => setMountCount((count) => count + 1);
  useHardwareBack(isFocused && canGoBack, () => webViewRef.current?.goBack());

  function openInSameWindow(targetUrl: string): void {
    if (!isHttpUrl(targetUrl)) return;
    webViewRef.current?.injectJavaScript(
      `location.assign(${JSON.stringify(upgradeToHttps(targetUrl))}); true;`,
    );
  }

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      source={{ uri: upgradeToHttps(url) }}
      // A URL outside originWhitelist goes to the operating system without reaching the handler.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) =>
        isHttpUrl(request.url) || request.url === "about:blank"
      }
      onOpenWindow={({ nativeEvent }) => openInSameWindow(nativeEvent.targetUrl)}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={() => onProgress(1)}
      onError={onError}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      allowsBackForwardNavigationGestures
    />
  );
}
