import { useImperativeHandle, useRef, type ReactElement } from "react";
import { WebView, type WebViewProps } from "react-native-webview";
import app from "@/constants/app.json";
import { openWebPage } from "@/lib/web-page";
import type { HtmlViewProps } from "./html-view";

/** YouTube requires the Referer to name the app, and refuses to play (error 153) without it. */
const BASE_URL = `https://${app.applicationId}/`;

/** Opens links from the page in the browser, so that they do not replace the page. */
const shouldStartLoad: WebViewProps["onShouldStartLoadWithRequest"] = ({ url, isTopFrame }) => {
  if (isTopFrame === false || url === BASE_URL || url === "about:blank") return true;
  openWebPage(url);
  return false;
};

export function NativeHtmlView({
  ref,
  html,
  label,
  onCrash,
  onMessage,
}: HtmlViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => webViewRef.current?.injectJavaScript(script),
  }));

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ html, baseUrl: BASE_URL }}
      style={{ backgroundColor: "transparent" }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={(event) => openWebPage(event.nativeEvent.targetUrl)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
    />
  );
}
