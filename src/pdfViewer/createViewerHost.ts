import { fromByteArray } from 'base64-js';

import type { PdfViewProps } from '../services/platformServices';
import type { HostMessage, ViewerMessage } from './messages';

interface ViewerHostOptions extends Pick<PdfViewProps, 'onLoad' | 'onPageChange' | 'onError'> {
  getFileSize: () => number | Promise<number>;
  readRange: (begin: number, end: number) => Uint8Array | Promise<Uint8Array>;
  postMessage: (data: string) => void;
}

interface ViewerHost {
  /** Call once the viewer page has loaded. */
  openDocument: () => Promise<void>;
  handleMessage: (data: string) => Promise<void>;
}

/**
 * The app's side of the viewer protocol. The page requests only the byte ranges of the pages that
 * it displays, so a large file is never copied across the bridge whole.
 */
export function createViewerHost(options: ViewerHostOptions): ViewerHost {
  function sendMessage(message: HostMessage): void {
    options.postMessage(JSON.stringify(message));
  }

  async function openDocument(): Promise<void> {
    sendMessage({ type: 'open', fileSize: await options.getFileSize() });
  }

  async function handleMessage(data: string): Promise<void> {
    const message = JSON.parse(data) as ViewerMessage;
    switch (message.type) {
      case 'requestRange': {
        const bytes = await options.readRange(message.begin, message.end);
        return sendMessage({ type: 'range', begin: message.begin, base64: fromByteArray(bytes) });
      }
      case 'loaded':
        return options.onLoad(message.pageCount);
      case 'pageChanged':
        return options.onPageChange?.(message.pageNumber);
      case 'failed':
        throw new Error(`The PDF viewer failed: ${message.reason}`);
    }
  }

  return {
    openDocument: () => openDocument().catch(options.onError),
    handleMessage: (data) => handleMessage(data).catch(options.onError),
  };
}
