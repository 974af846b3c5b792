import { setEntityCatalogAsync } from 'expo-app-intents';
import { setItems } from 'expo-quick-actions';
import { formatLink } from '../../domain/system/links';

const MAX_QUICK_ACTION_COUNT = 4;
const MAX_TITLE_ACTION_COUNT = 2;

const FIXED_ACTIONS = [
  { id: formatLink('search'), title: 'Search', icon: 'symbol:magnifyingglass' },
  { id: formatLink('watchlist'), title: 'Watchlist', icon: 'symbol:bookmark' },
  { id: formatLink('upload'), title: 'Wi-Fi upload', icon: 'symbol:wifi' },
];

function listQuickActions(titles) {
  const titleActions = titles
    .filter(({ isInContinueWatching }) => isInContinueWatching)
    .slice(0, MAX_TITLE_ACTION_COUNT)
    .map(({ link, name, detail }) => ({ id: link, title: name, subtitle: detail, icon: 'symbol:play' }));
  return [...titleActions, ...FIXED_ACTIONS].slice(0, MAX_QUICK_ACTION_COUNT);
}

/** The id has the form that TitleEntity.swift parses. */
const toTitleEntity = ({ id, name, detail }) => ({ id: `${id}/${name}`, title: name, subtitle: detail });

/** @type {import('../../services/system/systemAdapters').SystemShortcuts} */
export const iosShortcuts = {
  async publishTitles(titles) {
    await setItems(listQuickActions(titles));
    await setEntityCatalogAsync('title', titles.map(toTitleEntity));
    return true;
  },
};
