import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon above a caption, for a row of actions. Passing `isActive` makes it a checkbox. */
export function LabelledAction({ icon, label, isActive, isFilled, color, ...touchableProps }) {
  const isToggle = isActive !== undefined;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isActive}
      hasHaptics={isToggle}
      className="min-h-[52px] flex-1 items-center gap-1.5 pt-1.5"
      {...touchableProps}
    >
      <Icon
        icon={icon}
        size={22}
        color={color ?? (isActive ? 'accentText' : 'foreground')}
        isFilled={isFilled}
      />
      <Text
        variant="caption"
        color={color ?? (isActive ? 'accentText' : 'muted')}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
