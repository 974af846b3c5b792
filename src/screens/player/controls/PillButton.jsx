import { Icon, Text, Touchable } from '../../../components';

/** The look that every control over the video shares. */
export const GLASS_CLASS_NAME = 'rounded-full border border-white/15 bg-background/70';
/** Text over the video grows less than elsewhere, so that the controls still fit a landscape phone. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** A labelled button over the video. `description` replaces `label` for screen readers. */
export function PillButton({ icon, label, description = label, onPress }) {
  return (
    <Touchable
      aria-label={description}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-2 px-3.5 ${GLASS_CLASS_NAME}`}
    >
      {icon ? <Icon icon={icon} size={18} /> : null}
      <Text variant="label" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round icon button over the video. */
export function RoundButton({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center ${GLASS_CLASS_NAME}`}
    >
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}
