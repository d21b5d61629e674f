import { read, utils } from '@e965/xlsx';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  /** Returns the rows of each sheet. The app's packages include no spreadsheet reader. */
  readSpreadsheet: (_server, input: { base64: string }) =>
    Object.values(read(input.base64, { type: 'base64' }).Sheets).map((sheet) =>
      utils.sheet_to_json(sheet, { header: 1 }),
    ),
};
