import { createTemporaryPath } from '../../../src/services/filePaths';
import {
  PRINT_MARGIN_POINTS,
  type PickedDocument,
  type PrintJob,
  type SharedFile,
} from '../../../src/services/platformServices';
import { readStoredFile, writeStoredFile } from './fileStore';

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (file === undefined) return null;
  const path = createTemporaryPath(file.name);
  await writeStoredFile(path, file);
  return { path, name: file.name, sizeBytes: file.size, mimeType: file.type || null };
}

/** A page cannot create a PDF, so the result is an HTML file that prints on the same A4 pages. */
export async function printToPdf({ html, fileName }: PrintJob): Promise<string> {
  const pageStyle = `<style>@page { size: A4; margin: ${PRINT_MARGIN_POINTS}pt }</style>`;
  const path = createTemporaryPath(`${fileName}.html`);
  await writeStoredFile(path, new Blob([html, pageStyle], { type: 'text/html' }));
  return path;
}

export async function shareFile({ path }: SharedFile): Promise<void> {
  const file = await readStoredFile(path);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}
