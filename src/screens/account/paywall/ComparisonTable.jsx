import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Card, Text } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme, withAlpha } from '../../../theme';
import { listComparisonRows } from './paywallWording';

const PRO_COLUMN_WIDTH = '31%';
const MAX_FONT_SCALE = 1.2;
const MIN_WIDTH_FOR_FULL_SIZE = 350;

function Cell({ className = 'text-center', style, ...textProps }) {
  const isNarrow = useLayout().width < MIN_WIDTH_FOR_FULL_SIZE;
  return (
    <Text
      variant="secondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={className}
      style={[isNarrow && { fontSize: 12 }, style]}
      {...textProps}
    />
  );
}

function ComparisonRow({ label, free, pro, isHighlighted }) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}. Free: ${free ?? 'not included'}. Pro: ${pro}.`}
      className="min-h-[37px] flex-row items-center border-t border-white/10 py-1"
    >
      <Cell
        variant={isHighlighted ? 'label' : 'secondary'}
        color={isHighlighted ? 'accentText' : 'foreground'}
        className="flex-1"
      >
        {label}
      </Cell>
      <Cell color="muted" className="w-[27%] text-center">
        {free ?? '–'}
      </Cell>
      <Cell variant="label" style={{ width: PRO_COLUMN_WIDTH }}>
        {pro}
      </Cell>
    </View>
  );
}

/** Free beside Pro, with the rows of `feature` in the accent colour. */
export function ComparisonTable({ feature }) {
  const { colors } = useTheme();
  const hasCloudSources = useServices().sourceAccess.providers.some(({ category }) => category === 'cloud');
  return (
    <Card className="py-1.5 pl-4 pr-1.5">
      <View>
        <LinearGradient
          colors={[withAlpha(colors.accent, 0.55), withAlpha(colors.accent, 0.16)]}
          style={{
            position: 'absolute',
            top: 0,
            bottom: 0,
            right: 0,
            width: PRO_COLUMN_WIDTH,
            borderRadius: 12,
          }}
        />
        <View aria-hidden className="min-h-9 flex-row items-center">
          <Cell variant="overline" color="muted" className="flex-1">
            What you get
          </Cell>
          <Cell variant="overline" color="muted" className="w-[27%] text-center">
            Free
          </Cell>
          <Cell variant="overline" style={{ width: PRO_COLUMN_WIDTH }}>
            Pro
          </Cell>
        </View>
        <View role="list">
          {listComparisonRows({ hasCloudSources }).map((row) => (
            <ComparisonRow key={row.label} {...row} isHighlighted={row.feature === feature} />
          ))}
        </View>
      </View>
    </Card>
  );
}
