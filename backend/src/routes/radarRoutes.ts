import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import {
  listRadarAlerts,
  markAlertHandled,
  radarAlertSchema,
  radarQuerySchema,
} from '../services/radar/radarAlerts.js';
import { createPageSchema } from '../utils/paging.js';

export const radarRoutes = [
  defineRoute({
    method: 'get',
    path: '/radar',
    operationId: 'listRadarAlerts',
    summary: "List the open or handled alerts of the caller's classes, newest first",
    roles: ['teacher'],
    query: radarQuerySchema,
    response: createPageSchema(radarAlertSchema),
    handle: (context, { query }) => listRadarAlerts(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/radar/{alertId}/handled',
    operationId: 'markRadarAlertHandled',
    summary: 'Mark an alert as handled',
    roles: ['teacher'],
    params: z.object({ alertId: z.uuid() }),
    handle: (context, { params }) => markAlertHandled(context, params.alertId),
  }),
];
