import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { Banner, Button, Skeleton, SkeletonGroup, Text, useToast } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { describeAccountError } from '../accountWording';
import { formatPrice } from './paywallWording';

const SUCCESS_MESSAGES = { trial: 'Your free trial has started.', pro: 'Welcome to Kinora Pro.' };
const NOT_ON_SALE = 'Subscriptions are not on sale yet.';

function Terms({ children }) {
  return (
    <Text variant="secondary" color="muted" className="text-center">
      {children}
    </Text>
  );
}

function TrialTerms({ offer: { trialDays, subscription } }) {
  return (
    <Terms>
      <Text variant="label">{trialDays} days free</Text>
      {subscription ? `, then ${formatPrice(subscription)} if you keep Pro` : `. ${NOT_ON_SALE}`}
    </Terms>
  );
}

function OfferActions({ state, offer }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const purchase = useMutation({ mutationFn: useServices().subscription.purchase });

  function finishPurchase(isPurchased, tier) {
    if (!isPurchased) return;
    showToast(SUCCESS_MESSAGES[tier]);
    navigation.goBack();
  }

  const getPurchaseProps = (tier) => ({
    onPress: () => purchase.mutate(tier, { onSuccess: finishPurchase }),
    disabled: purchase.isPending,
    isLoading: purchase.isPending && purchase.variables === tier,
  });
  const failure = purchase.isError ? (
    <Banner tone="danger" title={describeAccountError(purchase.error)} />
  ) : null;

  if (state === 'signedOut') {
    return (
      <>
        <TrialTerms offer={offer} />
        <Button label="Sign in to start your trial" onPress={() => navigation.navigate('SignIn')} />
      </>
    );
  }
  if (state === 'trialAvailable') {
    return (
      <>
        {failure ?? <TrialTerms offer={offer} />}
        <Button label={`Start ${offer.trialDays}-day free trial`} {...getPurchaseProps('trial')} />
        {offer.subscription ? (
          <Button
            label="Subscribe now"
            variant="text"
            className="-my-1.5"
            size="small"
            {...getPurchaseProps('pro')}
          />
        ) : null}
      </>
    );
  }
  if (offer.subscription && state !== 'subscribed') {
    return (
      <>
        {failure}
        <Button label={`Subscribe for ${formatPrice(offer.subscription)}`} {...getPurchaseProps('pro')} />
      </>
    );
  }
  return (
    <>
      {state === 'subscribed' ? null : <Terms>{NOT_ON_SALE}</Terms>}
      <Button label="Done" variant="secondary" onPress={navigation.goBack} />
    </>
  );
}

/** The price and the main button for `state`. `offer` is the query of `useOffer`. */
export function PaywallActions({ state, offer }) {
  const navigation = useNavigation();
  if (state === 'notSetUp') return <Button label="Done" variant="secondary" onPress={navigation.goBack} />;
  if (offer.isSuccess) return <OfferActions state={state} offer={offer.data} />;
  if (offer.isFetching) {
    return (
      <SkeletonGroup style={{ gap: 14 }}>
        <Skeleton className="h-4 w-2/3 self-center" />
        <Skeleton className="h-[52px] rounded-full" />
      </SkeletonGroup>
    );
  }
  return (
    <Banner tone="danger" title="Can’t reach the store" actionLabel="Try again" onAction={offer.refetch} />
  );
}
