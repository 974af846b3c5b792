import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Button, ListGroup, ListRow, SwitchRow } from '../../components';
import { formatCount } from '../../domain/format';
import { TIERS } from '../../domain/tiers';
import { useEntitlement, useSession } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../settings/useSetting';
import { formatTimeAgo } from './accountWording';
import { useSyncSummary } from './useSyncSummary';

const SCOPE_FOOTERS = {
  watchlist: 'Syncs your watchlist. Videos stay here.',
  full: 'Syncs your progress and lists. Videos stay here.',
};

function StatusRow() {
  const navigation = useNavigation();
  const { sync } = useServices();
  const { status, lastSyncAt, now, summary } = useSyncSummary();
  if (status === 'paused') {
    return (
      <ListRow
        icon={CirclePause}
        tint="amber"
        title="Paused on this device"
        subtitle="Free syncs one device"
        status="warning"
        onPress={() => navigation.navigate('Devices')}
      />
    );
  }
  const lastSync = lastSyncAt === null ? 'Not synced yet' : `Synced ${formatTimeAgo(lastSyncAt, now)}`;
  const hasProblem = summary.status === 'warning';
  return (
    <ListRow
      icon={hasProblem ? CloudOff : Clock}
      tint={hasProblem ? 'amber' : 'blue'}
      title={lastSync}
      subtitle={hasProblem ? summary.text : undefined}
      status={summary.status}
      trailing={
        <Button
          label="Sync now"
          variant="text"
          size="small"
          isLoading={status === 'syncing'}
          onPress={sync.requestSync}
        />
      }
    />
  );
}

function SignedInSection() {
  const navigation = useNavigation();
  const [syncEnabled, setSyncEnabled] = useSetting('syncEnabled');
  const { syncScope } = TIERS[useEntitlement().tier];
  const { pendingCount } = useSyncSummary();
  return (
    <ListGroup
      title="Sync"
      footer={syncEnabled ? SCOPE_FOOTERS[syncScope] : 'Your progress and lists stay on this device.'}
    >
      <SwitchRow icon={RefreshCw} tint="teal" title="Sync" value={syncEnabled} onChange={setSyncEnabled} />
      {syncEnabled ? <StatusRow /> : null}
      {syncEnabled ? (
        <ListRow
          icon={CloudUpload}
          tint="orange"
          title="Waiting to send"
          value={pendingCount === 0 ? 'Nothing' : formatCount(pendingCount, 'change')}
        />
      ) : null}
      {syncEnabled && syncScope === 'watchlist' ? (
        <ListRow
          icon={Sparkles}
          title="Sync progress too"
          value="Pro"
          onPress={() => navigation.navigate('Paywall', { feature: 'sync' })}
        />
      ) : null}
    </ListGroup>
  );
}

/** The sync switch, the last sync and the pending changes, for Settings and Account. */
export function SyncSection() {
  const navigation = useNavigation();
  const { api } = useServices();
  const { account } = useSession();
  if (account) return <SignedInSection />;
  return (
    <ListGroup title="Sync" footer="Your progress and lists stay on this device.">
      {api.isConfigured ? (
        <ListRow
          icon={RefreshCw}
          tint="teal"
          title="Sign in to sync"
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <ListRow icon={CloudOff} tint="muted" title="Sync isn’t set up" />
      )}
    </ListGroup>
  );
}
