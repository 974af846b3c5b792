import { defineTable } from '../defineTable';

/**
 * @typedef {object} StoredCollection
 * @property {string} id
 * @property {string} name
 * @property {import('../../../domain/search/criteria').SearchCriteria} criteria
 * @property {'added'|'name'|'year'|'rating'} sort
 * @property {number} position
 * @property {number} updatedAt 0 for a built-in collection that was never edited.
 * @property {number} titleCount
 * @property {string[]} coverTitleIds
 */

const collections = defineTable('collections', { jsonFields: ['criteria', 'coverTitleIds'] });

export const insertCollection = collections.insert;
export const updateCollection = collections.update;

/** @returns {Promise<StoredCollection[]>} */
export function listCollections(executor) {
  return collections.selectAll(executor, 'SELECT * FROM collections ORDER BY position, id');
}

/** @returns {Promise<StoredCollection|null>} */
export function findCollection(executor, collectionId) {
  return collections.selectOne(executor, 'SELECT * FROM collections WHERE id = ?', [collectionId]);
}

/** Numbers the collections in the order of `collectionIds`. */
export function setCollectionPositions(executor, collectionIds) {
  return executor.run(
    'UPDATE collections SET position = ids.key FROM json_each(?) AS ids WHERE collections.id = ids.value',
    [JSON.stringify(collectionIds)],
  );
}

export function deleteCollection(executor, collectionId) {
  return executor.run('DELETE FROM collections WHERE id = ?', [collectionId]);
}
