// This module runs inside the WebView. scripts/generatePdfViewer.ts bundles it into an HTML asset.
import { toByteArray } from 'base64-js';
import {
  AnnotationMode,
  getDocument,
  PDFDataRangeTransport,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker module makes pdf.js parse in this page, so the asset needs no second file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';

import type { HostMessage, ViewerMessage } from '../messages';

const RANGE_CHUNK_BYTES = 64 * 1024;

// Scanned documents need the two image decoders. System fonts replace all other standard fonts.
const BUNDLED_FILES: Record<string, Uint8Array> = {
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

function sendMessage(message: ViewerMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

class BundledDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = BUNDLED_FILES[filename];
    return bytes === undefined
      ? Promise.reject(new Error(`File "${filename}" is not bundled with the viewer`))
      : Promise.resolve(bytes);
  }
}

class HostRangeTransport extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    sendMessage({ type: 'requestRange', begin, end });
  }
}

async function displayDocument(range: HostRangeTransport): Promise<void> {
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container: document.getElementById('container') as HTMLDivElement,
    eventBus,
    // Draws form fields read-only, because the viewer cannot save them.
    annotationMode: AnnotationMode.ENABLE,
    removePageBorders: true,
  });
  eventBus.on('pagesinit', () => {
    viewer.currentScaleValue = 'page-width';
    sendMessage({ type: 'loaded', pageCount: viewer.pagesCount });
  });
  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) => {
    sendMessage({ type: 'pageChanged', pageNumber });
  });
  window.addEventListener('resize', () => {
    viewer.currentScaleValue = 'page-width';
  });

  const pdfDocument = await getDocument({
    range,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: BundledDataFactory,
  }).promise;
  viewer.setDocument(pdfDocument);
  await viewer.pagesPromise;
}

let transport: HostRangeTransport | undefined;

function handleMessage(event: MessageEvent<string>): void {
  const message = JSON.parse(event.data) as HostMessage;
  if (message.type === 'range') {
    transport?.onDataRange(message.begin, toByteArray(message.base64));
    return;
  }
  // Android's WebView can report the same page load more than once.
  if (transport !== undefined) return;
  transport = new HostRangeTransport(message.fileSize, null);
  displayDocument(transport).catch((error: Error) => {
    sendMessage({ type: 'failed', reason: error.message });
  });
}

// iOS dispatches messages on `window` and Android on `document`; the capture phase receives both.
window.addEventListener('message', handleMessage, { capture: true });
