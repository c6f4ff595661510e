import type { Ref } from "react";

export interface HtmlViewHandle {
  injectJavaScript: (script: string) => void;
}

/** A view that runs an HTML page, which replies through `window.ReactNativeWebView.postMessage`. */
export interface HtmlViewProps {
  ref: Ref<HtmlViewHandle>;
  html: string;
  label: string;
  /** The system terminated the page's process. */
  onCrash: () => void;
  onMessage: (message: string) => void;
}
