import { z } from 'zod';
import { defineDownloadRoute, defineRoute, defineUploadRoute } from '../http/route.js';
import { JOURNEY_ROLES } from '../services/access/studentAccess.js';
import {
  attachableItemSchema,
  listAttachableItems,
  listAttachedMaterials,
  setMaterialAttached,
} from '../services/materials/attachments.js';
import {
  deleteMaterial,
  materialChangesSchema,
  materialFieldsSchema,
  saveMaterial,
  saveMaterialWithFile,
} from '../services/materials/editMaterials.js';
import {
  inspectMaterialFile,
  MAX_MATERIAL_MEGABYTES,
} from '../services/materials/inspectMaterialFile.js';
import {
  getMaterial,
  getMaterialDownload,
  listMaterials,
  materialDetailSchema,
  materialQuerySchema,
  materialSummarySchema,
} from '../services/materials/readMaterials.js';
import { createPageSchema } from '../utils/paging.js';
import { planItemParams } from './pathParams.js';

const materialParams = z.object({ materialId: z.uuid() });

export const materialRoutes = [
  defineRoute({
    method: 'get',
    path: '/materials',
    operationId: 'listMaterials',
    summary: "List or search the school's materials, newest first",
    roles: JOURNEY_ROLES,
    query: materialQuerySchema,
    response: createPageSchema(materialSummarySchema),
    handle: (context, { query }) => listMaterials(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/materials/{materialId}',
    operationId: 'getMaterial',
    summary: 'Get a material',
    roles: JOURNEY_ROLES,
    params: materialParams,
    response: materialDetailSchema,
    handle: (context, { params }) => getMaterial(context, params.materialId),
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/materials/{materialId}/file',
    operationId: 'downloadMaterialFile',
    summary: "Download a material's PDF or audio",
    roles: JOURNEY_ROLES,
    params: materialParams,
    handle: (context, { params }) => getMaterialDownload(context, params.materialId),
  }),
  defineRoute({
    method: 'put',
    path: '/materials/{materialId}',
    operationId: 'saveMaterial',
    summary: 'Create or update a material without sending a file',
    roles: ['teacher'],
    params: materialParams,
    body: materialChangesSchema,
    handle: (context, { params, body }) => saveMaterial(context, params.materialId, body),
  }),
  defineUploadRoute({
    method: 'put',
    path: '/materials/{materialId}/file',
    operationId: 'saveMaterialWithFile',
    summary: 'Create or update a material with a new PDF or audio file',
    roles: ['teacher'],
    fileLimits: { maxMegabytes: MAX_MATERIAL_MEGABYTES },
    params: materialParams,
    body: materialFieldsSchema,
    parseFile: (file) => inspectMaterialFile(file.path),
    handle: (context, { params, body, parsedFile }) =>
      saveMaterialWithFile(context, params.materialId, body, parsedFile),
  }),
  defineRoute({
    method: 'delete',
    path: '/materials/{materialId}',
    operationId: 'deleteMaterial',
    summary: 'Delete a material with its file and attachments',
    roles: ['teacher'],
    params: materialParams,
    handle: (context, { params }) => deleteMaterial(context, params.materialId),
  }),
  defineRoute({
    method: 'get',
    path: '/materials/{materialId}/plan-items',
    operationId: 'listAttachablePlanItems',
    summary: "List the items of the caller's grades, marking those that show the material",
    roles: ['teacher'],
    params: materialParams,
    response: z.array(attachableItemSchema),
    handle: (context, { params }) => listAttachableItems(context, params.materialId),
  }),
  defineRoute({
    method: 'get',
    path: '/plan-items/{planItemId}/materials',
    operationId: 'listAttachedMaterials',
    summary: 'List the materials that are attached to an item',
    roles: JOURNEY_ROLES,
    params: planItemParams,
    response: z.array(materialSummarySchema),
    handle: (context, { params }) => listAttachedMaterials(context, params.planItemId),
  }),
  defineRoute({
    method: 'put',
    path: '/plan-items/{planItemId}/materials/{materialId}',
    operationId: 'setMaterialAttached',
    summary: 'Attach a material to an item, or detach it',
    roles: ['teacher'],
    params: z.object({ planItemId: z.uuid(), materialId: z.uuid() }),
    body: z.object({ isAttached: z.boolean() }),
    handle: (context, { params, body }) => setMaterialAttached(context, params, body.isAttached),
  }),
];
