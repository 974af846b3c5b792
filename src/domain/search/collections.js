import { z } from 'zod';

import { criteriaSchema } from './criteria';

const MAX_COLLECTION_NAME_LENGTH = 60;

export const COLLECTION_SORTS = [
  { value: 'added', label: 'Newest' },
  { value: 'name', label: 'Name' },
  { value: 'year', label: 'Year' },
  { value: 'rating', label: 'Rating' },
];

/** The rules of the collection form, the service and a restored backup. Messages are the viewer's. */
export const collectionSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the collection a name.')
    .max(MAX_COLLECTION_NAME_LENGTH, `Use at most ${MAX_COLLECTION_NAME_LENGTH} characters.`),
  sort: z.enum(COLLECTION_SORTS.map(({ value }) => value)),
  criteria: criteriaSchema,
});

/** A collection as `exportCollections` returns it and `mergeCollections` takes it. */
export const exportedCollectionSchema = collectionSchema.extend({
  id: z.string().min(1),
  updatedAt: z.number().int().nonnegative(),
});
