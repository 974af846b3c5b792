import { View } from 'react-native';

import { Screen, Text } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { AccentGradient } from '../AccentGradient';

const MIN_HEIGHT_FOR_EMBLEM = 700;

/** A sign-in step: an emblem where there is room, a headline, and the form in a narrow column. */
export function SignInFrame({ emblem, headline, message, children }) {
  const { height } = useLayout();
  return (
    <Screen title="Sign in">
      <View className="w-full max-w-[420px] gap-5 self-center">
        <View className="items-center gap-1.5">
          {height >= MIN_HEIGHT_FOR_EMBLEM ? (
            <View className="mb-2.5 mt-2 h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-sheet">
              <AccentGradient />
              {emblem}
            </View>
          ) : null}
          <Text role="heading" aria-level={2} variant="title" className="text-center">
            {headline}
          </Text>
          <Text color="muted" className="max-w-full text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
