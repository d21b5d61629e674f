import type { ApiErrorCode } from '../../../api/ApiError';
import { accountErrors } from './account';
import { adminErrors } from './admin';
import { classroomErrors } from './classroom';
import { commonErrors } from './common';
import { journeyErrors } from './journey';
import { materialErrors } from './material';
import { messageErrors } from './message';
import { planErrors } from './plan';
import { recitationErrors } from './recitation';
import { rosterErrors } from './roster';

export const errors = {
  ...accountErrors,
  ...adminErrors,
  ...classroomErrors,
  ...commonErrors,
  ...journeyErrors,
  ...materialErrors,
  ...messageErrors,
  ...planErrors,
  ...recitationErrors,
  ...rosterErrors,
} satisfies Record<ApiErrorCode, string>;
