import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Banner } from '../../../components';
import { useEntitlement, useNow } from '../../../hooks/useAccount';
import { describePlan } from '../accountWording';

/** Says why no trial is offered. It renders nothing while one is. */
export function PaywallStatus({ state }) {
  const plan = describePlan(useEntitlement(), useNow());
  switch (state) {
    case 'notSetUp':
      return (
        <Banner
          tone="info"
          title="Sync isn’t set up"
          message="This version of Kinora has no accounts, which Pro needs. Everything in Free works."
        />
      );
    case 'trialUsed':
      return (
        <Banner
          tone="info"
          icon={Hourglass}
          title="You’ve had your free trial"
          message="Nothing was deleted. Extra sources and devices are only paused."
        />
      );
    case 'onTrial':
      return (
        <Banner
          tone="info"
          icon={Sparkles}
          title={`${plan.name} · ${plan.detail}`}
          message="The trial has all of Pro but family sharing."
        />
      );
    case 'subscribed':
      return <Banner tone="info" icon={CircleCheck} title="You have Kinora Pro" message={plan.explanation} />;
    default:
      return null;
  }
}
