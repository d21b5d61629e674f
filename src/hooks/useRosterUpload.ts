import { useState } from 'react';

import inputLimits from '../api/inputLimits.json';
import type { Schemas } from '../api/types';
import { usePlatform } from '../context/PlatformContext';
import { assertFileSize } from './useFilePicker';
import { useUpload } from './useUpload';

interface RosterUpload {
  pickFile: () => Promise<void>;
  /** The name of the file picked last. */
  fileName: string;
  isPending: boolean;
  progress: number;
  error: unknown;
}

/** Picks a roster file and uploads it for a preview. `onUploaded` is not called after unmounting. */
export function useRosterUpload(
  onUploaded: (upload: { rosterImportId: string; fileName: string }) => void,
): RosterUpload {
  const { pickDocument } = usePlatform();
  const upload = useUpload<Schemas['RosterImport']>({ invalidate: false });
  const [fileName, setFileName] = useState('');
  const [pickError, setPickError] = useState<unknown>(null);

  async function pickAndUploadFile(): Promise<void> {
    // Android reports unreliable media types for CSV and .xls files. The server judges the content.
    const file = await pickDocument(['*/*']);
    if (!file) return;
    setFileName(file.name);
    setPickError(null);
    assertFileSize(file, inputLimits.previewRosterFile.file.maxMegabytes);
    upload.mutate(
      { method: 'POST', urlPath: '/roster-imports', path: file.path },
      { onSuccess: ({ id }) => onUploaded({ rosterImportId: id, fileName: file.name }) },
    );
  }

  return {
    pickFile: () => pickAndUploadFile().catch(setPickError),
    fileName,
    isPending: upload.isPending,
    progress: upload.progress,
    error: pickError ?? upload.error,
  };
}
