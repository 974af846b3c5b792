import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { FONTS, getColors } from '../../src/theme';

const PERMISSIONS = ['See the names of your files and folders', 'Play and download your videos'];
const colors = getColors('light', 'violet');

function ConsentButton({ label, backgroundColor, color, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Text style={[styles.strongText, { color }]}>{label}</Text>
    </Pressable>
  );
}

/**
 * Stands in for a cloud service's own consent page, so it has none of the app's styling.
 * `store` holds `{ request: { brand, resolve } | null }`.
 */
export function ConsentScreen({ store }) {
  const request = useStore(store, (state) => state.request);
  if (!request) return null;
  const { displayName, tint } = request.brand;

  function sendAnswer(isAllowed) {
    store.setState({ request: null });
    request.resolve(isAllowed);
  }

  return (
    <Modal aria-label={displayName} presentationStyle="pageSheet" onRequestClose={() => sendAnswer(false)}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Cloud aria-hidden size={32} color={colors[tint]} fill={colors[tint]} />
          <Text style={[styles.heading, { color: colors[tint] }]}>{displayName}</Text>
        </View>
        <Text role="heading" style={styles.heading}>
          Kinora would like access to your {displayName}
        </Text>
        <View style={styles.card}>
          <Text style={styles.strongText}>sam@example.com</Text>
          {PERMISSIONS.map((permission) => (
            <View key={permission} style={styles.row}>
              <Check aria-hidden size={20} color={colors.success} />
              <Text style={styles.text}>{permission}</Text>
            </View>
          ))}
        </View>
        <Text style={styles.text}>Kinora can’t change or delete anything.</Text>
        <ConsentButton
          label="Allow"
          backgroundColor={colors.foreground}
          color={colors.white}
          onPress={() => sendAnswer(true)}
        />
        <ConsentButton
          label="Deny"
          backgroundColor={colors.raised}
          color={colors.foreground}
          onPress={() => sendAnswer(false)}
        />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: 16,
    padding: 24,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  card: { gap: 12, padding: 16, borderRadius: 8, borderWidth: 1, borderColor: colors.border },
  heading: { fontFamily: FONTS.semiBold, fontSize: 24, color: colors.foreground },
  strongText: { fontFamily: FONTS.semiBold, fontSize: 16, color: colors.foreground },
  text: { flexShrink: 1, fontFamily: FONTS.regular, fontSize: 16, color: colors.muted },
  button: { minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
