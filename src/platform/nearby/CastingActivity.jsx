import { Button, HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The layout of the Live Activity. The `widget` directive turns this function into a string that
 * the widget extension evaluates, so its body can use only its arguments and @expo/ui.
 * A button's `target` is the type of its `LockScreenAction`.
 */
export function CastingActivity(props, environment) {
  'widget';
  const accentColor = environment.colorScheme === 'light' ? '#6D28D9' : '#A78BFA';
  const castIcon = <Image systemName="tv" color="#A78BFA" />;

  const renderButton = (target, systemName, label) => (
    <Button target={target} modifiers={[buttonStyle('plain'), accessibilityLabel(label)]}>
      <Image systemName={systemName} size={26} modifiers={[frame({ width: 56, height: 44 })]} />
    </Button>
  );

  // With a timer interval the system advances the bar while the app is suspended.
  const progressBar = props.isPlaying ? (
    <ProgressView
      timerInterval={{ lower: new Date(props.startedAtMs), upper: new Date(props.endsAtMs) }}
      countsDown={false}
      modifiers={[tint(accentColor)]}
    />
  ) : (
    <ProgressView value={props.progress} modifiers={[tint(accentColor)]} />
  );

  const controls = (
    <VStack alignment="leading" spacing={4} modifiers={[padding({ horizontal: 16, vertical: 12 })]}>
      <Text modifiers={[font({ size: 17, weight: 'semibold' }), lineLimit(1)]}>{props.name}</Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(accentColor), lineLimit(1)]}>
        {`Casting to ${props.deviceName}`}
      </Text>
      {progressBar}
      <HStack spacing={16}>
        <Spacer />
        {renderButton('seekBack', `gobackward.${props.seekStepSec}`, `Back ${props.seekStepSec} seconds`)}
        {props.isPlaying
          ? renderButton('pause', 'pause.fill', 'Pause')
          : renderButton('play', 'play.fill', 'Play')}
        {renderButton(
          'seekForward',
          `goforward.${props.seekStepSec}`,
          `Forward ${props.seekStepSec} seconds`,
        )}
        <Spacer />
      </HStack>
    </VStack>
  );

  return {
    banner: controls,
    expandedBottom: controls,
    compactLeading: castIcon,
    compactTrailing: <Image systemName={props.isPlaying ? 'play.fill' : 'pause.fill'} color="#A78BFA" />,
    minimal: castIcon,
  };
}
