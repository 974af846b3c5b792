import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccentGlow, Button, Logo } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { navigationRef } from '../../navigation/navigationRef';
import { OnboardingPage } from './OnboardingPage';
import { getOnboardingPages } from './onboardingPages';

/** Resolves at the next change of routes, which here is the tabs replacing this screen. */
function waitForNavigationChange() {
  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      unsubscribe();
      resolve();
    });
  });
}

function PageDots({ pageCount, pageIndex }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      className="flex-row justify-center gap-1.5 py-3"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={`h-2 rounded-full ${index === pageIndex ? 'w-6 bg-accent-text' : 'w-2 bg-muted/40'}`}
        />
      ))}
    </View>
  );
}

/** The paged introduction, ending with the privacy summary and the optional sign-in. */
export function OnboardingScreen() {
  const { settings, fixMatch, api } = useServices();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, isLandscape } = useLayout();
  const isMotionReduced = useReducedMotion();
  const pager = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = getOnboardingPages({
    hasOnlineLookups: fixMatch.canSearchOnline,
    hasAccounts: api.isConfigured,
  });
  const pageWidth = windowWidth - insets.left - insets.right;
  const isLastPage = pageIndex === pages.length - 1;

  const finish = useAction(() => settings.update({ hasOnboarded: true }));
  const signIn = useAction(async () => {
    const tabsShown = waitForNavigationChange();
    await settings.update({ hasOnboarded: true });
    await tabsShown;
    navigationRef.navigate('SignIn');
  });

  function showNextPage() {
    setPageIndex(pageIndex + 1);
    pager.current.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  }

  function followScroll({ nativeEvent }) {
    const position = nativeEvent.contentOffset.x / pageWidth;
    if (Math.abs(position - Math.round(position)) < 0.02) setPageIndex(Math.round(position));
  }

  return (
    <View className="flex-1 bg-background">
      <AccentGlow />
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className="flex-row items-center justify-between pl-6 pr-4 pt-1">
          <Logo hasName size={24} />
          <Button label="Skip" variant="text" size="small" onPress={finish.run} />
        </View>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={followScroll}
          onContentSizeChange={() => pager.current.scrollTo({ x: pageIndex * pageWidth, animated: false })}
        >
          {pages.map((page, index) => (
            <OnboardingPage key={page.title} page={page} width={pageWidth} isCurrent={index === pageIndex} />
          ))}
        </ScrollView>
        <PageDots pageCount={pages.length} pageIndex={pageIndex} />
        <View
          className={`w-full max-w-[448px] gap-1 self-center px-6 pb-2 ${isLandscape ? 'flex-row-reverse pb-3' : ''}`}
        >
          <Button
            label={isLastPage ? 'Get started' : 'Continue'}
            onPress={isLastPage ? finish.run : showNextPage}
            className="grow"
          />
          {api.isConfigured ? <Button label="Sign in to sync" variant="text" onPress={signIn.run} /> : null}
        </View>
      </View>
    </View>
  );
}
