/** Sent from the app to the viewer page. */
export type HostMessage =
  { type: 'open'; fileSize: number } | { type: 'range'; begin: number; base64: string };

/** Sent from the viewer page to the app. */
export type ViewerMessage =
  | { type: 'requestRange'; begin: number; end: number }
  | { type: 'loaded'; pageCount: number }
  | { type: 'pageChanged'; pageNumber: number }
  | { type: 'failed'; reason: string };

declare global {
  interface Window {
    /** Injected into the viewer page by react-native-webview. */
    ReactNativeWebView: { postMessage: (data: string) => void };
  }
}
