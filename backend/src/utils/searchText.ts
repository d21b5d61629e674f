import { z } from 'zod';

/** The `search` parameter of every list. An empty one matches all rows. */
export const searchTextSchema = z.string().trim().max(100).default('');
