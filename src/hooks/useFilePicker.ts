import { ApiError } from '../api/ApiError';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';
import type { PickedDocument } from '../services/platformServices';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * Returns a function that opens the document picker. It resolves to null if the user cancels, and
 * after showing why a file cannot be used.
 */
export function useFilePicker(
  mimeTypes: string[],
  maxMegabytes: number,
): () => Promise<PickedDocument | null> {
  const { pickDocument, files } = usePlatform();
  const toast = useToast();

  return async () => {
    try {
      const document = await pickDocument(mimeTypes);
      if (!document || document.sizeBytes <= maxMegabytes * BYTES_PER_MEGABYTE) return document;
      await files.delete(document.path);
      toast.showError(new ApiError('fileTooLarge', undefined, { details: { maxMegabytes } }));
    } catch (error) {
      toast.showError(error);
    }
    return null;
  };
}
