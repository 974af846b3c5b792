import { useLayout } from '../hooks/useLayout';
import { TYPE_STYLES } from '../theme';
import { Text } from './Text';

const SIZES = [
  { variant: 'display', maxLineCount: 2 },
  { variant: 'title', maxLineCount: 3 },
];
/** The mean width of a bold letter of Inter, over the font size. */
const LETTER_WIDTH_RATIO = 0.56;

/** Returns the largest variant at which `name` fits `width` without breaking a word. */
function chooseVariant(name, width) {
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const size = SIZES.find(({ variant, maxLineCount }) => {
    const lettersPerLine = width / (TYPE_STYLES[variant].fontSize * LETTER_WIDTH_RATIO);
    return longestWordLength <= lettersPerLine && name.length <= lettersPerLine * maxLineCount;
  });
  return size?.variant ?? 'heading';
}

/** A title's name as the heading of a screen, set smaller if it is long for `width`. */
export function TitleHeading({ name, width, ...textProps }) {
  const { fontScale } = useLayout();
  return (
    <Text role="heading" variant={chooseVariant(name, width / fontScale)} {...textProps}>
      {name}
    </Text>
  );
}
