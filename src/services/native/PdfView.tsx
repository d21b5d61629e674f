import { useAssets } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import viewerAssetModule from '../../../assets/generated/pdf-viewer.html';
import { createViewerHost } from '../../pdfViewer/createViewerHost';
import type { PdfViewProps } from '../platformServices';
import { getStoredFile, readStoredRange } from './fileStore';

/** Android's WebView renders no PDF, so both platforms load the bundled pdf.js page. */
export function PdfView({
  path,
  backgroundColor,
  accessibilityLabel,
  ...callbacks
}: PdfViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(viewerAssetModule);
  const reportError = useEffectEvent(callbacks.onError);

  useEffect(() => {
    if (assetError) reportError(assetError);
  }, [assetError]);

  const viewerUri = assets?.[0]?.localUri;
  if (!viewerUri) return null;

  const host = createViewerHost({
    ...callbacks,
    getFileSize: () => getStoredFile(path).size,
    readRange: (begin, end) => readStoredRange(path, begin, end),
    postMessage: (data) => webViewRef.current?.postMessage(data),
  });
  const reportProcessExit = () => callbacks.onError(new Error('The WebView process terminated'));

  return (
    <WebView
      key={path}
      ref={webViewRef}
      source={{ uri: viewerUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor }}
      onLoad={() => void host.openDocument()}
      onMessage={({ nativeEvent }) => void host.handleMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => callbacks.onError(new Error(nativeEvent.description))}
      onRenderProcessGone={reportProcessExit}
      onContentProcessDidTerminate={reportProcessExit}
    />
  );
}
