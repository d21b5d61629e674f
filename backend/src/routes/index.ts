import type { Route } from '../http/route.js';
import { accountRoutes } from './accountRoutes.js';
import { adminRoutes } from './adminRoutes.js';
import { catalogRoutes } from './catalogRoutes.js';
import { challengeRoutes } from './challengeRoutes.js';
import { classroomRoutes } from './classroomRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { journeyRoutes } from './journeyRoutes.js';
import { materialRoutes } from './materialRoutes.js';
import { messageRoutes } from './messageRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { parentRoutes } from './parentRoutes.js';
import { pinRoutes } from './pinRoutes.js';
import { planRoutes } from './planRoutes.js';
import { planEditingRoutes } from './planEditingRoutes.js';
import { profileRoutes } from './profileRoutes.js';
import { radarRoutes } from './radarRoutes.js';
import { recitationRoutes } from './recitationRoutes.js';
import { referenceAudioRoutes } from './referenceAudioRoutes.js';
import { reportRoutes } from './reportRoutes.js';
import { reviewRoutes } from './reviewRoutes.js';
import { rosterRoutes } from './rosterRoutes.js';
import { sessionRoutes } from './sessionRoutes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...sessionRoutes,
  ...planRoutes,
  ...recitationRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...pinRoutes,
  ...adminRoutes,
  ...rosterRoutes,
  ...catalogRoutes,
  ...referenceAudioRoutes,
  ...planEditingRoutes,
  ...reviewRoutes,
  ...reportRoutes,
  ...journeyRoutes,
  ...parentRoutes,
  ...classroomRoutes,
  ...challengeRoutes,
  ...radarRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...materialRoutes,
];
