import type { ErrorDefinitions } from './errorDefinitions.js';

export const recitationErrors = {
  audioEmpty: { status: 422, message: 'The audio file has 0 bytes' },
  audioFormatUnsupported: { status: 415, message: 'The file is not m4a (AAC), mp3 or wav (PCM)' },
  audioCorrupt: { status: 422, message: 'The audio file is truncated or corrupt' },
  audioTooShort: { status: 422, message: 'The audio is shorter than minSeconds' },
  audioTooLong: { status: 422, message: 'The audio is longer than maxSeconds' },
  dailyUploadLimitReached: {
    status: 409,
    message: 'The student has sent maxCount recitations today',
  },
} satisfies ErrorDefinitions;
