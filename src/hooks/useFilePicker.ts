import { ApiError } from '../api/ApiError';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';
import type { PickedDocument } from '../services/platformServices';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws the error with which the server would refuse `document`, before any of it is sent. */
export function assertFileSize({ sizeBytes }: PickedDocument, maxMegabytes: number): void {
  if (sizeBytes <= maxMegabytes * BYTES_PER_MEGABYTE) return;
  throw new ApiError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${maxMegabytes} MB`, {
    details: { maxMegabytes },
  });
}

/**
 * Returns a function that opens the document picker. It resolves to null if the user cancels, and
 * after showing why a file cannot be used.
 */
export function useFilePicker(
  mimeTypes: string[],
  maxMegabytes: number,
): () => Promise<PickedDocument | null> {
  const { pickDocument } = usePlatform();
  const toast = useToast();

  return async () => {
    try {
      const document = await pickDocument(mimeTypes);
      if (document) assertFileSize(document, maxMegabytes);
      return document;
    } catch (error) {
      toast.showError(error);
      return null;
    }
  };
}
