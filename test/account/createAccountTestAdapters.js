import { createFakeBilling } from './createFakeBilling';

/** `shareText.texts` lists what was shared. */
export function createAccountTestAdapters({ clock }) {
  const shareText = Object.assign(async (text) => void shareText.texts.push(text), { texts: [] });
  return { billing: createFakeBilling({ clock }), identityProviders: [], shareText };
}
