import Cloud from 'lucide-react-native/icons/cloud';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import Server from 'lucide-react-native/icons/server';

const ICON_PROPS_BY_CATEGORY = {
  cloud: { icon: Cloud, tint: 'blue' },
  server: { icon: Server, tint: 'teal' },
  device: { icon: FolderSync, tint: 'accentText' },
};

/** Returns the `icon` and `tint` props of a source or a provider. */
export function getSourceIcon({ category, tint }) {
  return { ...ICON_PROPS_BY_CATEGORY[category], ...(tint && { tint }) };
}
