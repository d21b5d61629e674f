import { z } from 'zod';
import { listSurahs } from '../catalog/surahs.js';
import { defineRoute } from '../http/route.js';
import {
  CATALOG_PRAYERS,
  catalogPrayerSchema,
  previewVerseRange,
  surahSchema,
  verseRangePreviewSchema,
  verseRangeQuerySchema,
} from '../services/planEditing/readCatalog.js';

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/catalog/surahs',
    operationId: 'listSurahs',
    summary: 'List the surahs',
    roles: ['teacher'],
    response: z.array(surahSchema),
    handle: () => Promise.resolve(listSurahs()),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/verse-range',
    operationId: 'previewVerseRange',
    summary: "Get a verse range's text, or its parts if it does not fit one recording",
    roles: ['teacher'],
    query: verseRangeQuerySchema,
    response: verseRangePreviewSchema,
    handle: (_context, { query }) => Promise.resolve(previewVerseRange(query)),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/prayers',
    operationId: 'listCatalogPrayers',
    summary: 'List the built-in prayers',
    roles: ['teacher'],
    response: z.array(catalogPrayerSchema),
    handle: () => Promise.resolve(CATALOG_PRAYERS),
  }),
];
