import type { materialErrors as turkish } from '../../tr/errors/material';

export const materialErrors: typeof turkish = {
  materialEmpty: 'A material needs a text or a file.',
  materialFormatUnsupported: 'This file is not supported. Choose a PDF, mp3, m4a or wav file.',
  pdfCorrupt: 'The PDF is incomplete or damaged. Download it again and retry.',
  attachmentLimitReached: 'A plan item can have at most {{maxCount}} materials.',
};
