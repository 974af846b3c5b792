import { createTrialBilling } from '../src/services/account/createTrialBilling';

/** Returns `adapters` with the capabilities of a release that has no backend: no lookups, clouds, sign-in or store. */
export function removeFakeProviders(adapters) {
  return {
    ...adapters,
    metadataProvider: null,
    sourceProviders: adapters.sourceProviders.filter(({ category }) => category !== 'cloud'),
    apiUrl: null,
    billing: createTrialBilling(),
  };
}
