import { describeCard, describeEpisode } from '../../domain/describeTitle';
import { formatLink } from '../../domain/system/links';
import { createSingleFlight } from '../backgroundTasks';

/** In the order of their rank. Each gives one row of the Library. */
const SUGGESTION_QUERIES = [
  { shelf: 'continueWatching' },
  { shelf: 'watchlist' },
  { kind: 'series' },
  { kind: 'movie' },
];

/** @returns {import('./systemAdapters').SuggestedTitle} It holds no position, so playback does not republish it. */
function toSuggestedTitle(card) {
  const { id, name, isInContinueWatching } = card;
  return {
    id,
    name,
    link: formatLink(isInContinueWatching ? 'play' : 'title', { id, name }),
    detail: (isInContinueWatching && describeEpisode(card.resume)) || describeCard(card),
    artworkUri: card.posterUri ?? card.frameUri,
    isInContinueWatching,
  };
}

/** Offers the likeliest titles as shortcuts and to the voice assistant. */
export function createTitleSuggestions({ library, settings, systemShortcuts }) {
  let publishedJson = null;

  async function listSuggestedTitles() {
    if (!settings.store.getState().systemSearchEnabled) return [];
    const cards = (await Promise.all(SUGGESTION_QUERIES.map(library.listTitles))).flat();
    const cardsById = new Map(cards.map((card) => [card.id, card]));
    return [...cardsById.values()].map(toSuggestedTitle);
  }

  async function publishChanges() {
    const titles = await listSuggestedTitles();
    const json = JSON.stringify(titles);
    if (json !== publishedJson && (await systemShortcuts.publishTitles(titles))) publishedJson = json;
  }

  return { update: createSingleFlight(publishChanges) };
}
