import { useRef, useState, type ReactNode } from "react";
import { WebView } from "react-native-webview";

import { isHttpUrl, upgradeToHttps } from "@/domain/url/http-url";
import { useHardwareBack } from "@/lib/use-hardware-back";
import type { WebPageProps } from "@/models/dependencies";

export function EmbeddedWebPage({ url, isFocused, onProgress, onError }: WebPageProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const upgradedUrl = useRef<string>(null);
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

  function shouldStartLoad(request: { url: string; isTopFrame?: boolean }): boolean {
    // Cleartext pages fail to load. Each is upgraded once, in case its https form redirects back.
    const isCleartextPage = request.url.startsWith("http:") && request.isTopFrame !== false;
    if (isCleartextPage && upgradedUrl.current !== request.url) {
      upgradedUrl.current = request.url;
      openInSameWindow(request.url);
      return false;
    }
    return isHttpUrl(request.url) || request.url === "about:blank";
  }

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      source={{ uri: upgradeToHttps(url) }}
      // A URL outside originWhitelist goes to the operating system without reaching the handler.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={({ nativeEvent }) => openInSameWindow(nativeEvent.targetUrl)}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={() => onProgress(1)}
      onError={onError}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      allowsBackForwardNavigationGestures
      // The new architecture leaves iOS's rate at 0, and Android rejects the name "normal".
      decelerationRate={0.998}
      // iOS only; patches/ does the same for Android.
      mediaCapturePermissionGrantType="deny"
    />
  );
}
