import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import {
  classSettingsChangesSchema,
  classSettingsSchema,
  getClassSettings,
  updateClassSettings,
} from '../services/planEditing/classSettings.js';
import {
  addPlanItems,
  newPlanItemsSchema,
  planOrderSchema,
  reorderPlan,
} from '../services/planEditing/editPlan.js';
import {
  deletePlanItem,
  setPlanItemArchived,
  updatePlanItem,
} from '../services/planEditing/editPlanItem.js';
import { itemSourceSchema } from '../services/planEditing/itemSource.js';
import {
  getPlanItemSettings,
  planItemSettingsSchema,
  setPlanItemEnabled,
} from '../services/planEditing/planItemSettings.js';
import { classParams, classPlanItemParams, planItemParams } from './pathParams.js';

export const planEditingRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/settings',
    operationId: 'getClassSettings',
    summary: "Get a class's settings and its grade's plan",
    roles: ['teacher'],
    params: classParams,
    response: classSettingsSchema,
    handle: (context, { params }) => getClassSettings(context, params.classId),
  }),
  defineRoute({
    method: 'patch',
    path: '/classes/{classId}/settings',
    operationId: 'updateClassSettings',
    summary: "Change a class's passing grade or mood visibility",
    roles: ['teacher'],
    params: classParams,
    body: classSettingsChangesSchema,
    handle: (context, { params, body }) => updateClassSettings(context, params.classId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/plan-items',
    operationId: 'addPlanItems',
    summary: "Add items to the plan of a class's grade, unless it has them",
    roles: ['teacher'],
    params: classParams,
    body: newPlanItemsSchema,
    handle: (context, { params, body }) => addPlanItems(context, params.classId, body.sources),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/plan-order',
    operationId: 'reorderPlan',
    summary: "Reorder the plan of a class's grade",
    roles: ['teacher'],
    params: classParams,
    body: planOrderSchema,
    handle: (context, { params, body }) => reorderPlan(context, params.classId, body.planItemIds),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/plan-items/{planItemId}',
    operationId: 'getPlanItemSettings',
    summary: 'Get an item with what its teacher can change',
    roles: ['teacher'],
    params: classPlanItemParams,
    response: planItemSettingsSchema,
    handle: (context, { params }) => getPlanItemSettings(context, params),
  }),
  defineRoute({
    method: 'patch',
    path: '/classes/{classId}/plan-items/{planItemId}',
    operationId: 'setPlanItemEnabled',
    summary: 'Switch an item on or off for one class',
    roles: ['teacher'],
    params: classPlanItemParams,
    body: z.object({ isEnabled: z.boolean() }),
    handle: (context, { params, body }) => setPlanItemEnabled(context, params, body.isEnabled),
  }),
  defineRoute({
    method: 'put',
    path: '/plan-items/{planItemId}',
    operationId: 'updatePlanItem',
    summary: 'Edit an item; its text is fixed once it has recitations',
    roles: ['teacher'],
    params: planItemParams,
    body: z.object({ source: itemSourceSchema }),
    handle: (context, { params, body }) => updatePlanItem(context, params.planItemId, body.source),
  }),
  defineRoute({
    method: 'patch',
    path: '/plan-items/{planItemId}',
    operationId: 'setPlanItemArchived',
    summary: 'Archive or restore an item for its whole grade',
    roles: ['teacher'],
    params: planItemParams,
    body: z.object({ isArchived: z.boolean() }),
    handle: (context, { params, body }) =>
      setPlanItemArchived(context, params.planItemId, body.isArchived),
  }),
  defineRoute({
    method: 'delete',
    path: '/plan-items/{planItemId}',
    operationId: 'deletePlanItem',
    summary: 'Delete an item that has no recitation or co-study entry',
    roles: ['teacher'],
    params: planItemParams,
    handle: (context, { params }) => deletePlanItem(context, params.planItemId),
  }),
];
