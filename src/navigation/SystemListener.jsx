import { useEffect, useEffectEvent } from 'react';

import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { navigationRef } from './navigationRef';

/** Returns to a screen that is already in the stack instead of opening it a second time. */
function openRoute({ name, params }) {
  navigationRef.navigate(name, params, { pop: true });
}

function Subscriptions() {
  const { links, sharedFiles } = useServices();

  const openLink = useAction(
    async (url) => {
      const route = await links.resolveLink(url);
      if (route) openRoute(route);
    },
    { errorMessage: 'Couldn’t open that link. Try again.' },
  );
  const importDelivery = useAction(
    (delivery) => {
      // The imported titles appear in the Library.
      openRoute({ name: 'Tabs', params: { screen: 'Library' } });
      return sharedFiles.importDelivery(delivery);
    },
    { errorMessage: 'Couldn’t add those files. Try sharing them again.' },
  );
  const onLink = useEffectEvent(openLink.run);
  const onDelivery = useEffectEvent(importDelivery.run);

  useEffect(() => links.subscribe((url) => onLink(url)), [links]);
  useEffect(() => sharedFiles.subscribe((delivery) => onDelivery(delivery)), [sharedFiles]);
  return null;
}

/**
 * Opens the links and imports the files that the system hands to the app. It listens only once the library is open
 * and onboarding is finished; until then the system keeps them.
 */
export function SystemListener() {
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  return hasOnboarded ? <Subscriptions /> : null;
}
