import { Asset } from 'expo-asset';
import { useEffect, useRef, type ReactElement } from 'react';

import viewerAssetModule from '../../../assets/generated/pdf-viewer.html';
import { createViewerHost } from '../../../src/pdfViewer/createViewerHost';
import type { PdfViewProps } from '../../../src/services/platformServices';
import { readStoredFile } from './fileStore';

/** Runs the phone's viewer page in an iframe and provides the bridge that a WebView injects. */
export function PdfView({
  path,
  backgroundColor,
  accessibilityLabel,
  ...callbacks
}: PdfViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const host = createViewerHost({
    ...callbacks,
    getFileSize: async () => (await readStoredFile(path)).size,
    readRange: async (begin, end) => {
      const file = await readStoredFile(path);
      return new Uint8Array(await file.slice(begin, end).arrayBuffer());
    },
    postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data),
  });

  const latestHostRef = useRef(host);
  useEffect(() => {
    latestHostRef.current = host;
  });

  function connectViewer(viewerWindow: Window | null): void {
    if (viewerWindow === null) return;
    viewerWindow.ReactNativeWebView = {
      postMessage: (data) => void latestHostRef.current.handleMessage(data),
    };
    void host.openDocument();
  }

  return (
    <iframe
      key={path}
      ref={frameRef}
      data-testid="pdf-view"
      title={accessibilityLabel}
      src={Asset.fromModule(viewerAssetModule).uri}
      onLoad={(event) => connectViewer(event.currentTarget.contentWindow)}
      style={{ flex: 1, width: '100%', border: 0, backgroundColor }}
    />
  );
}
