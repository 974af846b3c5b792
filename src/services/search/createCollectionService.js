import { z } from 'zod';

import { AppError } from '../../domain/AppError';
import { collectionSchema, exportedCollectionSchema } from '../../domain/search/collections';
import { parseCriteria } from '../../domain/search/criteria';
import {
  deleteCollection,
  findCollection,
  insertCollection,
  listCollections,
  setCollectionPositions,
  updateCollection,
} from '../database/repositories/collectionRepository';
import { listMatchingTitles, listTitleCardsBy } from '../database/repositories/searchRepository';
import { assertFiltersAllowed } from './assertFiltersAllowed';

/**
 * @typedef {import('../database/repositories/collectionRepository').StoredCollection & {
 *   isBuiltIn: boolean, covers: import('../library/createTitleCards').TitleCard[],
 * }} Collection
 */

function parseOrThrow(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new AppError('invalidCollection', `Invalid collection: ${z.prettifyError(error)}`);
  return data;
}

/** Smart collections. A stored one runs on any tier. Changes emit the topic `collections`. */
export function createCollectionService({
  database,
  searchIndex,
  collectionPreviews,
  titleCards,
  entitlement,
  changes,
  clock,
  crypto,
}) {
  async function loadCollection(collectionId) {
    const collection = await findCollection(database, collectionId);
    if (!collection) throw new AppError('notFound', `No such collection: collectionId=${collectionId}`);
    return collection;
  }

  async function createRecord(input, storedCriteria) {
    const fields = parseOrThrow(collectionSchema, input);
    assertFiltersAllowed(entitlement.store.getState().tier, fields.criteria, storedCriteria);
    await searchIndex.prepareRead();
    return { ...fields, ...(await collectionPreviews.evaluateCollection(fields)), updatedAt: clock.now() };
  }

  async function commitChange(task) {
    await database.transaction(task);
    changes.emit('collections');
  }

  return {
    /** @returns {Promise<Collection[]>} In the viewer's order. It runs no search. */
    async listCollections() {
      const { toCard } = await titleCards.loadPresenter();
      const collections = [];
      for (const collection of await listCollections(database)) {
        const covers = (await listTitleCardsBy(database, 'id', collection.coverTitleIds)).map(toCard);
        collections.push({ ...collection, covers, isBuiltIn: collection.updatedAt === 0 });
      }
      return collections;
    },

    /** Resolves to the `{ titleCount, covers }` that a collection with `criteria` and `sort` would have. */
    async previewCollection({ criteria, sort }) {
      await searchIndex.prepareRead();
      const { titleCount, coverTitleIds } = await collectionPreviews.evaluateCollection({
        criteria: parseCriteria(criteria),
        sort,
      });
      return {
        titleCount,
        covers: await titleCards.toCards(await listTitleCardsBy(database, 'id', coverTitleIds)),
      };
    },

    /** Resolves to null if the collection was deleted. */
    findCollection: (collectionId) => findCollection(database, collectionId),

    /** Resolves to a page of cards in the collection's sort. Rejects with `notFound`. */
    async listTitles(collectionId, { offset, limit }) {
      const { criteria, sort } = await loadCollection(collectionId);
      await searchIndex.prepareRead();
      return titleCards.toCards(
        await listMatchingTitles(database, { criteria, nowMs: clock.now() }, { sort, offset, limit }),
      );
    },

    /**
     * Adds a collection before the others, and resolves to its id. Rejects with `invalidCollection` or `filterLocked`.
     *
     * @param {{ name: string, sort: string, criteria: object }} input
     */
    async createCollection(input) {
      const record = { ...(await createRecord(input)), id: crypto.createUuid() };
      await commitChange(async (transaction) => {
        const [first] = await listCollections(transaction);
        await insertCollection(transaction, { ...record, position: (first?.position ?? 0) - 1 });
      });
      return record.id;
    },

    /** On the free tier a paid filter can be kept or removed, but not added or changed. */
    async updateCollection(collectionId, input) {
      const record = await createRecord(input, (await loadCollection(collectionId)).criteria);
      await commitChange((transaction) => updateCollection(transaction, collectionId, record));
    },

    /** Moves a collection by `indexOffset` in the list; -1 is one up. */
    moveCollection(collectionId, indexOffset) {
      return commitChange(async (transaction) => {
        const ids = (await listCollections(transaction)).map(({ id }) => id);
        const index = ids.indexOf(collectionId);
        if (index === -1) return;
        ids.splice(index, 1);
        ids.splice(Math.max(index + indexOffset, 0), 0, collectionId);
        await setCollectionPositions(transaction, ids);
      });
    },

    /** Its titles stay in the library. */
    deleteCollection: (collectionId) =>
      commitChange((transaction) => deleteCollection(transaction, collectionId)),

    /** Resolves to plain JSON data for a backup, in the viewer's order. */
    async exportCollections() {
      const collections = await listCollections(database);
      return collections.map(({ id, name, sort, criteria, updatedAt }) => ({
        id,
        name,
        sort,
        criteria,
        updatedAt,
      }));
    },

    /**
     * Merges the result of `exportCollections`, on any tier: the later edit of a collection wins, none is deleted, and
     * the merged ones come first. Resolves to the number added or changed. Rejects with `invalidCollection`.
     */
    async mergeCollections(input) {
      const incoming = parseOrThrow(z.array(exportedCollectionSchema), input);
      let changeCount = 0;
      await database.transaction(async (transaction) => {
        const storedIds = (await listCollections(transaction)).map(({ id }) => id);
        for (const collection of incoming) {
          const stored = await findCollection(transaction, collection.id);
          if (stored && stored.updatedAt >= collection.updatedAt) continue;
          await insertCollection(transaction, { ...collection, position: 0 }, 'REPLACE');
          changeCount += 1;
        }
        await setCollectionPositions(transaction, [
          ...new Set([...incoming.map(({ id }) => id), ...storedIds]),
        ]);
      });
      await collectionPreviews.refreshPreviews();
      return changeCount;
    },
  };
}
