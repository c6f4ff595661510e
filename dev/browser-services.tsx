import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import type { HtmlViewProps } from "@/services/html-view";
import { nativePasskeys } from "@/services/native-passkeys";
import type { DeviceServices } from "@/services/services";
import { showSystemDialog } from "./system-overlay-store";

/** Gives the page the two channels that react-native-webview gives it on a phone. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "/") };
  addEventListener("message", (event) => event.source === parent && window.eval(event.data));
</script>`;

function IframeHtmlView({ ref, html, label, onMessage }: HtmlViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => iframeRef.current?.contentWindow?.postMessage(script, "/"),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    addEventListener("message", handleMessage);
    return () => removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={label}
      srcDoc={html.replace("<head>", `<head>${BRIDGE_SCRIPT}`)}
      allow="autoplay *; fullscreen *"
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** Stand-ins for the parts of a phone that the browser preview lacks. */
export const browserServices: DeviceServices = {
  // react-native-passkeys calls the browser's own WebAuthn.
  passkeys: nativePasskeys,
  secureStorage: AsyncStorage,
  shareLink: (message, url) => showSystemDialog("Share", `${message}\n${url}`, ["Done"]),
  HtmlView: IframeHtmlView,
};
