import type { recitationErrors as turkish } from '../../tr/errors/recitation';

export const recitationErrors: typeof turkish = {
  audioEmpty: 'The audio file is empty. A new recording is needed.',
  audioFormatUnsupported: 'This file is not supported. Audio must be m4a, mp3 or wav.',
  audioCorrupt: 'The audio file is incomplete or damaged and cannot be opened.',
  audioTooShort: 'The recording is too short. It must be at least {{minSeconds}} seconds long.',
  audioTooLong: 'The recording is too long. It can be at most {{maxSeconds}} seconds long.',
  dailyUploadLimitReached:
    'At most {{maxCount}} recitations can be sent in a day. This one can be sent tomorrow.',
};
