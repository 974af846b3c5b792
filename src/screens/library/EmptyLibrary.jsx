import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AccentGlow, Icon, IconTile, Logo, Text, Touchable } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { ReconnectBanner } from '../sources/ReconnectBanner';
import { AddVideosSheet } from './AddVideosSheet';
import { EmptyLibraryIllustration } from './EmptyLibraryIllustration';

function AddOption({ icon, tint, title, subtitle, isPrimary, onPress }) {
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border p-3 ${isPrimary ? 'border-accent bg-accent' : 'border-border bg-surface'}`}
    >
      <IconTile icon={icon} tint={isPrimary ? 'white' : tint} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" color={isPrimary ? 'white' : 'foreground'}>
          {title}
        </Text>
        <Text variant="secondary" color={isPrimary ? 'white' : 'muted'}>
          {subtitle}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color={isPrimary ? 'white' : 'muted'} />
    </Touchable>
  );
}

/** The Library before it has videos: one sentence and the three ways to add some. */
export function EmptyLibrary() {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const { height, isShort, hasRail, pageInset } = useLayout();
  const [isChoosingPicker, setIsChoosingPicker] = useState(false);
  return (
    <View className="flex-1 bg-background">
      <AccentGlow />
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: pageInset,
          paddingTop: 8,
          paddingBottom: insets.bottom + 16,
        }}
      >
        {hasRail ? null : (
          <View className="h-11 justify-center">
            <Logo hasName size={26} />
          </View>
        )}
        <View className="w-full max-w-[440px] grow justify-center gap-3 self-center">
          <ReconnectBanner className="mt-4" />
          {isShort ? null : <EmptyLibraryIllustration width={Math.min(340, height * 0.35)} />}
          <View className="gap-2 py-3">
            <Text role="heading" variant="display" className="text-center">
              Add videos
            </Text>
            <Text color="muted" className="px-4 text-center">
              Bring your movies and series, and Kinora sorts them into a library.
            </Text>
          </View>
          <AddOption
            isPrimary
            icon={FolderOpen}
            title="Files"
            subtitle="Choose from this device"
            onPress={() => setIsChoosingPicker(true)}
          />
          <AddOption
            icon={Cloud}
            tint="blue"
            title="Cloud"
            subtitle="Connect your own storage"
            onPress={() => navigation.navigate('AddSource')}
          />
          <AddOption
            icon={Wifi}
            tint="teal"
            title="Wi-Fi upload"
            subtitle="Send from a computer’s browser"
            onPress={() => navigation.navigate('WifiUpload')}
          />
          <View className="flex-row items-center justify-center gap-1.5 pt-1">
            <Icon icon={ShieldCheck} size={14} color="muted" />
            <Text variant="caption" color="muted" className="shrink">
              Your videos stay on your devices
            </Text>
          </View>
        </View>
      </ScrollView>
      <AddVideosSheet isOpen={isChoosingPicker} onClose={() => setIsChoosingPicker(false)} isDeviceOnly />
    </View>
  );
}
