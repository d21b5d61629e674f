import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { ViewerMessage } from '../../pdfViewer/messages';
import { fileStore } from './fileStore';
import { PdfView } from './PdfView';

const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({
  useAssets: () => [[{ localUri: 'file:///cache/pdf-viewer.html' }], undefined],
}));
jest.mock('react-native-webview', () => {
  const React = require('react');
  const { View } = require('react-native');
  return {
    WebView: class extends React.Component {
      postMessage = mockPostMessage;
      render = () => <View {...this.props} />;
    },
  };
});

async function renderPdfView() {
  await fileStore.write('material.pdf', '%PDF-1.7');
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(
    <PdfView path="material.pdf" backgroundColor="white" accessibilityLabel="PDF" {...callbacks} />,
  );
  return callbacks;
}

function sendViewerMessage(message: ViewerMessage) {
  const event = { nativeEvent: { data: JSON.stringify(message) } };
  fireEvent(screen.getByLabelText('PDF'), 'message', event);
}

async function waitForHostMessage() {
  await waitFor(() => expect(mockPostMessage).toHaveBeenCalled());
  return JSON.parse(mockPostMessage.mock.lastCall[0]);
}

it('loads the viewer page from a local file', async () => {
  await renderPdfView();

  expect(screen.getByLabelText('PDF').props).toMatchObject({
    source: { uri: 'file:///cache/pdf-viewer.html' },
    allowFileAccess: true,
  });
});

it('opens the document by sending only its size', async () => {
  await renderPdfView();

  fireEvent(screen.getByLabelText('PDF'), 'load');

  expect(await waitForHostMessage()).toEqual({ type: 'open', fileSize: 8 });
});

it('answers a range request with the bytes of that range', async () => {
  await renderPdfView();

  sendViewerMessage({ type: 'requestRange', begin: 1, end: 4 });

  expect(await waitForHostMessage()).toEqual({ type: 'range', begin: 1, base64: btoa('PDF') });
});

it('reports the page count', async () => {
  const { onLoad } = await renderPdfView();

  sendViewerMessage({ type: 'loaded', pageCount: 3 });

  expect(onLoad).toHaveBeenCalledWith(3);
});

it('reports a document that cannot be parsed', async () => {
  const { onError } = await renderPdfView();

  sendViewerMessage({ type: 'failed', reason: 'Invalid PDF structure' });

  const expectedError = new Error('The PDF viewer failed: Invalid PDF structure');
  await waitFor(() => expect(onError).toHaveBeenCalledWith(expectedError));
});
