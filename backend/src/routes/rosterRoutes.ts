import { z } from 'zod';
import { defineRoute, defineUploadRoute } from '../http/route.js';
import { BYTES_PER_MEGABYTE, MAX_ROSTER_FILE_BYTES } from '../roster/limits.js';
import {
  deleteK12Connection,
  k12SettingsSchema,
  saveK12Connection,
} from '../services/k12/editK12Connection.js';
import { getK12Status, k12StatusSchema } from '../services/k12/k12Status.js';
import { startK12Sync } from '../services/k12/startK12Sync.js';
import { applyRosterImport } from '../services/roster/applyRosterImport.js';
import { importDecisionsSchema, previewRowSchema } from '../services/roster/importSchemas.js';
import { parseUploadedRoster, previewRosterFile } from '../services/roster/previewRosterFile.js';
import {
  getRosterImport,
  listPreviewRows,
  previewRowQuerySchema,
  rosterImportSchema,
} from '../services/roster/readRosterImport.js';
import { createPageSchema } from '../utils/paging.js';

const importParams = z.object({ rosterImportId: z.uuid() });

export const rosterRoutes = [
  defineUploadRoute({
    method: 'post',
    path: '/roster-imports',
    operationId: 'previewRosterFile',
    summary: 'Upload a roster file and get the preview of importing it',
    roles: ['admin'],
    fileLimits: { maxMegabytes: MAX_ROSTER_FILE_BYTES / BYTES_PER_MEGABYTE },
    response: rosterImportSchema,
    parseFile: parseUploadedRoster,
    handle: (context, { parsedFile }) => previewRosterFile(context, parsedFile),
  }),
  defineRoute({
    method: 'get',
    path: '/roster-imports/{rosterImportId}',
    operationId: 'getRosterImport',
    summary: "Get a preview's counts, and its result once applied",
    roles: ['admin'],
    params: importParams,
    response: rosterImportSchema,
    handle: (context, { params }) => getRosterImport(context, params.rosterImportId),
  }),
  defineRoute({
    method: 'get',
    path: '/roster-imports/{rosterImportId}/rows',
    operationId: 'listRosterPreviewRows',
    summary: 'List one section of a preview',
    roles: ['admin'],
    params: importParams,
    query: previewRowQuerySchema,
    response: createPageSchema(previewRowSchema),
    handle: (context, { params, query }) => listPreviewRows(context, params.rosterImportId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/roster-imports/{rosterImportId}/apply',
    operationId: 'applyRosterImport',
    summary: 'Apply a preview; selected pairs are merged and selected missing students deactivated',
    roles: ['admin'],
    params: importParams,
    body: importDecisionsSchema,
    response: rosterImportSchema,
    handle: (context, { params, body }) => applyRosterImport(context, params.rosterImportId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/k12/connection',
    operationId: 'getK12Status',
    summary: 'Get the K12 connection, without its secret, and the state of its latest sync',
    roles: ['admin'],
    response: k12StatusSchema,
    handle: getK12Status,
  }),
  defineRoute({
    method: 'put',
    path: '/k12/connection',
    operationId: 'saveK12Connection',
    summary: "Save the K12 system's addresses and credentials",
    roles: ['admin'],
    body: k12SettingsSchema,
    response: k12StatusSchema,
    handle: (context, { body }) => saveK12Connection(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/k12/connection',
    operationId: 'deleteK12Connection',
    summary: 'Delete the K12 connection; classes and students stay',
    roles: ['admin'],
    handle: deleteK12Connection,
  }),
  defineRoute({
    method: 'post',
    path: '/k12/sync',
    operationId: 'startK12Sync',
    summary: 'Start a sync job, unless one is running',
    roles: ['admin'],
    response: k12StatusSchema,
    handle: startK12Sync,
  }),
];
