import { defineRoute, defineUploadRoute } from '../http/route.js';
import { inspectRecording, RECORDING_LIMITS } from '../services/files/inspectAudio.js';
import {
  realignReferenceAudio,
  referenceUploadSchema,
  removeReferenceAudio,
  saveReferenceAudio,
} from '../services/referenceAudio/editRecording.js';
import { planItemParams } from './pathParams.js';

export const referenceAudioRoutes = [
  defineUploadRoute({
    method: 'put',
    path: '/plan-items/{planItemId}/reference-audio',
    operationId: 'saveReferenceAudio',
    summary: "Replace an item's reference audio and queue its alignment",
    roles: ['teacher'],
    fileLimits: RECORDING_LIMITS,
    params: planItemParams,
    body: referenceUploadSchema,
    parseFile: (file) => inspectRecording(file.path),
    handle: (context, { params, body, parsedFile }) =>
      saveReferenceAudio(context, params.planItemId, parsedFile, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/plan-items/{planItemId}/reference-audio',
    operationId: 'removeReferenceAudio',
    summary: "Delete an item's reference audio",
    roles: ['teacher'],
    params: planItemParams,
    handle: (context, { params }) => removeReferenceAudio(context, params.planItemId),
  }),
  defineRoute({
    method: 'post',
    path: '/plan-items/{planItemId}/reference-audio/alignment',
    operationId: 'realignReferenceAudio',
    summary: "Compare an item's reference audio with its text again",
    roles: ['teacher'],
    params: planItemParams,
    handle: (context, { params }) => realignReferenceAudio(context, params.planItemId),
  }),
];
