import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createTemporaryPath } from '../filePaths';
import {
  PRINT_MARGIN_POINTS,
  type PickedDocument,
  type PrintJob,
  type SharedFile,
} from '../platformServices';
import { getStoredFile, moveIntoStore } from './fileStore';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  const path = createTemporaryPath(asset.name);
  await moveIntoStore(asset.uri, path);
  return {
    path,
    name: asset.name,
    sizeBytes: getStoredFile(path).size,
    mimeType: asset.mimeType ?? null,
  };
}

export async function printToPdf({ html, fileName }: PrintJob): Promise<string> {
  const margin = PRINT_MARGIN_POINTS;
  // iOS takes page margins as an option; Android reads them from CSS.
  const content =
    Platform.OS === 'ios'
      ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : { html: `${html}<style>@page { margin: ${margin}pt }</style>` };
  // textZoom keeps Android's font size setting from changing the page layout.
  const { uri } = await printToFileAsync({ ...content, ...A4_SIZE_POINTS, textZoom: 100 });

  const path = createTemporaryPath(fileName);
  await moveIntoStore(uri, path);
  return path;
}

export function shareFile({ path, mimeType, dialogTitle }: SharedFile): Promise<void> {
  return shareAsync(getStoredFile(path).uri, { mimeType, dialogTitle });
}
