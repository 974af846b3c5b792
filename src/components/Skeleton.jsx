import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './ListGroup';

/** A block in the shape of content that is loading. Size and round it with `className`. */
export function Skeleton({ className = '', style }) {
  return (
    <View
      className={`bg-foreground/10 ${className.includes('rounded') ? '' : 'rounded-lg'} ${className}`}
      style={style}
    />
  );
}

/** Pulses a set of Skeleton blocks and names them "Loading" for screen readers. */
export function SkeletonGroup({ style, children }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** The loading state of a ListGroup. */
export function ListSkeleton({ rowCount = 3 }) {
  return (
    <SkeletonGroup>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3.5">
            <Skeleton className="h-10 w-10 rounded-artwork" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/2" />
              <Skeleton className="h-3 w-1/3" />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
