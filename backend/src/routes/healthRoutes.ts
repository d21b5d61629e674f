import { z } from 'zod';
import { ApiError } from '../errors/apiError.js';
import { definePublicRoute } from '../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Check that the process can reach its database',
    response: z.object({ status: z.literal('ok') }),
    async handle({ requestPool }) {
      await requestPool.query('SELECT 1').catch(() => {
        throw new ApiError('serviceUnavailable');
      });
      return { status: 'ok' as const };
    },
  }),
];
