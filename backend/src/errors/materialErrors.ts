import type { ErrorDefinitions } from './errorDefinitions.js';

export const materialErrors = {
  materialEmpty: { status: 422, message: 'A material needs a body or a file' },
  materialFormatUnsupported: { status: 415, message: 'The file is not PDF, m4a, mp3 or wav' },
  pdfCorrupt: { status: 422, message: 'The PDF file is truncated' },
  attachmentLimitReached: { status: 409, message: 'A plan item has at most maxCount materials' },
} satisfies ErrorDefinitions;
