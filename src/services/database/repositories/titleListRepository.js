import { titlesTable } from './titleRepository';

/** The columns that `titleCards` needs from `titles`. */
export const TITLE_CARD_COLUMNS = `titles.id, titles.kind, titles.name, titles.year, titles.rating, titles.genres,
  titles.runtime_min, titles.poster, titles.backdrop, titles.match_state, titles.watch_state, titles.duration_sec,
  titles.episode_count, titles.season_count, titles.unseen_count, titles.added_at, titles.continue_at,
  titles.watchlisted_at, titles.liked_at, titles.has_local_copy, titles.source_ids, titles.resume, titles.format`;

const SORTS = {
  added: { column: 'added_at', isDescending: true },
  name: { column: 'sort_name', isDescending: false },
  year: { column: 'year', isDescending: true },
  rating: { column: 'rating', isDescending: true },
};

const SHELVES = {
  continueWatching: { condition: 'continue_at IS NOT NULL', order: 'continue_at DESC' },
  watchlist: { condition: 'watchlisted_at IS NOT NULL', order: 'watchlisted_at DESC' },
  liked: { condition: 'liked_at IS NOT NULL', order: 'liked_at DESC' },
  unmatched: { condition: "match_state = 'unmatched'", order: 'sort_name' },
};

const KIND_CONDITION = 'kind = ? AND watch_state = coalesce(?, watch_state)';

/** Returns `[{ letter, titleCount }]` in the order of the name sort. */
export function countTitlesByLetter(executor, { kind, watchState = null }) {
  return executor.all(
    `SELECT index_letter AS letter, sum(title_count) AS titleCount FROM title_counts
     WHERE ${KIND_CONDITION} AND title_count > 0 GROUP BY index_letter ORDER BY index_letter`,
    [kind, watchState],
  );
}

export async function countTitlesOfKind(executor, { kind, watchState = null }) {
  const sql = `SELECT coalesce(sum(title_count), 0) AS titleCount FROM title_counts WHERE ${KIND_CONDITION}`;
  return (await executor.get(sql, [kind, watchState])).titleCount;
}

/** OFFSET walks the index, so a page in the second half of `totalCount` rows is read from the other end. */
export async function listTitlesOfKind(
  executor,
  { kind, watchState = null, sort, offset, limit, totalCount },
) {
  const { column, isDescending } = SORTS[sort];
  const rowCount = Math.max(Math.min(limit, totalCount - offset), 0);
  const isReversed = offset > totalCount / 2;
  const direction = isDescending === isReversed ? 'ASC' : 'DESC';
  const records = await titlesTable.selectAll(
    executor,
    `SELECT ${TITLE_CARD_COLUMNS} FROM titles
     WHERE is_visible = 1 AND kind = ? ${watchState ? 'AND watch_state = ?' : ''}
     ORDER BY ${column} ${direction}, row_id ${direction} LIMIT ? OFFSET ?`,
    [
      kind,
      ...(watchState ? [watchState] : []),
      rowCount,
      isReversed ? totalCount - offset - rowCount : offset,
    ],
  );
  return isReversed ? records.reverse() : records;
}

export async function countTitlesOnShelf(executor, shelf) {
  const sql = `SELECT count(*) AS titleCount FROM titles WHERE is_visible = 1 AND ${SHELVES[shelf].condition}`;
  return (await executor.get(sql)).titleCount;
}

export function listTitlesOnShelf(executor, { shelf, offset, limit }) {
  const { condition, order } = SHELVES[shelf];
  return titlesTable.selectAll(
    executor,
    `SELECT ${TITLE_CARD_COLUMNS} FROM titles WHERE is_visible = 1 AND ${condition} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Returns the movies and series whose sort name contains `sortName`. */
export function listTitlesByNamePart(executor, { sortName, limit }) {
  return titlesTable.selectAll(
    executor,
    `SELECT id, kind, name, year, overview, poster FROM titles
     WHERE is_visible = 1 AND kind IN ('movie', 'series') AND instr(sort_name, ?) > 0 ORDER BY sort_name LIMIT ?`,
    [sortName, limit],
  );
}
