import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../context/PlatformContext';
import { usePreferences } from '../context/PreferencesContext';
import { useCurrentUser } from '../context/SessionContext';
import { buildPinSheetHtml, type PinSheet } from '../services/pinSheet/buildPinSheetHtml';

interface PinSheetFile extends Pick<PinSheet, 'pages' | 'expiresAt'> {
  fileName: string;
}

/** Prints slips to a PDF and opens the share dialog. The PDFs are deleted on unmount. */
export function useExportPinSheet(): UseMutationResult<void, Error, PinSheetFile> {
  const { t } = useTranslation('pins');
  const { files, printToPdf, shareFile } = usePlatform();
  const { institution } = useCurrentUser();
  const { language } = usePreferences();
  const [paths] = useState<string[]>([]);

  // On Android the receiving app may still be reading the file when `shareFile` resolves.
  useEffect(() => () => paths.forEach((path) => void files.delete(path)), [files, paths]);

  return useMutation({
    meta: { invalidate: false },
    async mutationFn({ fileName, ...sheet }) {
      const html = buildPinSheetHtml({ ...sheet, institution, language });
      const path = await printToPdf({ html, fileName });
      paths.push(path);
      await shareFile({ path, mimeType: 'application/pdf', dialogTitle: t('title') });
    },
  });
}
