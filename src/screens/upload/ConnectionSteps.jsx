import ShareIcon from 'lucide-react-native/icons/share';
import { Share, View } from 'react-native';

import { Banner, IconButton, Text } from '../../components';
import { QrCode } from '../../components/QrCode';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { FONTS } from '../../theme';

const SCHEME = 'http://';
const COMPACT_QR_CODE_SIZE = 112;
const QR_CODE_SIZE = 152;
const NARROW_WIDTH = 360;

function Step({ number, instruction, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View aria-hidden className="h-6 w-6 items-center justify-center rounded-full bg-accent-text/15">
          <Text variant="caption" color="accentText" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        <Text variant="secondary" color="muted" className="flex-1">
          {instruction}
        </Text>
      </View>
      {children}
    </View>
  );
}

function Address({ address, signInUrl }) {
  const variant = useLayout().width < NARROW_WIDTH ? 'label' : 'heading';
  const share = useAction(() => Share.share({ message: signInUrl }), {
    errorMessage: 'Couldn’t share the address.',
  });
  return (
    <View className="min-h-[52px] flex-row items-center rounded-artwork border border-border bg-background pl-3.5 pr-1">
      <Text
        selectable
        variant={variant}
        color="muted"
        className="min-w-0 flex-1 py-2"
        style={{ fontFamily: FONTS.regular }}
      >
        {SCHEME}
        <Text variant={variant}>{address.slice(SCHEME.length)}</Text>
      </Text>
      <IconButton
        icon={ShareIcon}
        label="Share the address"
        variant="plain"
        color="accentText"
        onPress={() => share.run()}
      />
    </View>
  );
}

function CodeDigits({ code }) {
  const digits = [...code];
  return (
    <View accessible role="img" aria-label={`Code ${digits.join(' ')}`} className="flex-row gap-1.5">
      {digits.map((digit, index) => (
        <View
          key={index}
          className={`min-h-[52px] flex-1 items-center justify-center rounded-artwork border border-border bg-background ${index === 2 ? 'mr-2' : ''}`}
        >
          <Text variant="title" isTabular>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The QR code, the address and the six-digit code. The QR code carries the code, so scanning signs in. */
export function ConnectionSteps({ server: { origin, code, isLocked }, path = '', isWide, onRenewCode }) {
  const { isShort } = useLayout();
  const signInUrl = `${origin}${path || '/'}#code=${code}`;
  return (
    <View className={isWide ? 'flex-row items-center gap-6 p-6' : 'gap-4 p-4'}>
      <QrCode
        value={signInUrl}
        label="QR code of the address"
        size={isShort ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE}
      />
      <View className={isWide ? 'flex-1 gap-4' : 'gap-4'}>
        <Step number={1} instruction="Scan, or open in a browser on this Wi-Fi">
          <Address address={`${origin}${path}`} signInUrl={signInUrl} />
        </Step>
        <Step number={2} instruction="Enter this code there">
          {isLocked ? (
            <Banner
              title="Too many wrong codes"
              message="No new browser can connect."
              actionLabel="New code"
              onAction={onRenewCode}
            />
          ) : (
            <CodeDigits code={code} />
          )}
        </Step>
      </View>
    </View>
  );
}
