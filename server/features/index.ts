import { forgetOldAllowances } from '../db/allowances';
import type { Job } from '../dueWork';
import type { Route } from '../http/route';
import { accountRoutes } from './account/routes';
import { assistantRoutes } from './assistant/routes';
import { forgetOldGuestThreads } from './assistant/threads';
import { forgetOldAttempts } from './auth/codes';
import { authRoutes } from './auth/routes';
import { forgetExpiredSessions } from './auth/sessions';
import { catalogueRoutes } from './catalogue/routes';
import { catalogueFileRoutes } from './catalogueFiles/routes';
import { flagMissingClockOuts } from './clock/openStretches';
import { clockRoutes } from './clock/routes';
import { guidelineRoutes } from './guidelines/routes';
import { healthRoutes } from './health/routes';
import { messageRoutes } from './messages/routes';
import { pushDueNotices } from './notices/push';
import { noticeRoutes } from './notices/routes';
import { requestRoutes } from './requests/routes';
import { expireOverdueHolds, sendHoldReminders } from './reservations/deadlines';
import { reservationRoutes } from './reservations/routes';
import { cancelLapsedOffers } from './schedule/lapses';
import { scheduleRoutes } from './schedule/routes';
import { stockRoutes } from './stock/routes';
import { storeRoutes } from './stores/routes';
import { teamRoutes } from './team/routes';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...storeRoutes,
  ...teamRoutes,
  ...catalogueRoutes,
  ...catalogueFileRoutes,
  ...stockRoutes,
  ...reservationRoutes,
  ...requestRoutes,
  ...noticeRoutes,
  ...scheduleRoutes,
  ...clockRoutes,
  ...assistantRoutes,
  ...messageRoutes,
  ...guidelineRoutes,
];

/** Pushing comes last, so that one sweep also sends the notices that it causes. */
export const jobs: Job[] = [
  expireOverdueHolds,
  sendHoldReminders,
  cancelLapsedOffers,
  flagMissingClockOuts,
  forgetOldAttempts,
  forgetExpiredSessions,
  forgetOldAllowances,
  forgetOldGuestThreads,
  pushDueNotices,
];
