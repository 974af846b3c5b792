import { useMutation } from '@tanstack/react-query';
import Laptop from 'lucide-react-native/icons/laptop';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, EmptyState, ListGroup, ListRow, Screen, SwitchRow, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCast } from '../../hooks/useCast';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { ConnectionSteps } from '../upload/ConnectionSteps';
import { NetworkProblem } from './NetworkProblem';
import { FORM_FACTOR_STYLES } from './wording';

function Instructions({ isEnabling, onEnable }) {
  const { browserReceivers, localServer } = useServices();
  const { isTablet } = useLayout();
  const isEnabled = useStore(browserReceivers.store, (state) => state.isEnabled);
  const { code, isLocked } = useStore(browserReceivers.codeStore);
  const { origin, errorCode } = useStore(localServer.store);

  if (!isEnabled) {
    return (
      <EmptyState
        icon={Laptop}
        title="Watch on a bigger screen"
        message="Any browser on this Wi-Fi can play your videos, with this device as the remote."
      >
        <Button label="Show the code" isLoading={isEnabling} onPress={onEnable} className="mt-4 min-w-44" />
      </EmptyState>
    );
  }
  if (!origin) return <NetworkProblem errorCode={errorCode} onRetry={onEnable} />;
  return (
    <ConnectionSteps
      server={{ origin, code, isLocked }}
      path={browserReceivers.pagePath}
      isWide={isTablet}
      onRenewCode={browserReceivers.renewCode}
    />
  );
}

/** Shows a computer how to open the receiver page, and lists the browsers that have. */
export function BrowserCastScreen({ navigation }) {
  const { browserReceivers, casting } = useServices();
  const { isEnabled, devices } = useStore(browserReceivers.store);
  const isCastingToBrowser = useCast(({ device }) => device.protocol === 'browser');
  const { mutate: enable, error, isPending } = useMutation({ mutationFn: browserReceivers.enable });
  const disable = useAction(async () => {
    if (isCastingToBrowser) await casting.stopCasting();
    await browserReceivers.disable();
  });
  const hasDevices = devices.length > 0;
  useAnnouncement(hasDevices ? `${devices.at(-1).name} is connected` : null);

  useEffect(() => {
    enable();
    return () => void browserReceivers.disableIfUnused();
  }, [browserReceivers, enable]);

  if (error) {
    return (
      <Screen title="Any computer">
        <NetworkProblem errorCode={error.code} onRetry={enable} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Any computer"
      footer={hasDevices ? <Button label="Done" onPress={navigation.goBack} /> : null}
    >
      {hasDevices ? (
        <ListGroup title="Connected">
          {devices.map(({ id, name }) => (
            <ListRow
              key={id}
              {...FORM_FACTOR_STYLES.computer}
              title={name}
              subtitle="Now in your list of devices"
              status="success"
            />
          ))}
        </ListGroup>
      ) : null}
      <Card>
        <SwitchRow
          title={isEnabled ? 'Ready for a browser' : 'Off'}
          subtitle={isEnabled ? 'Only with the code below' : 'No browser can connect'}
          status={isEnabled ? 'success' : undefined}
          value={isEnabled}
          onChange={(isOn) => (isOn ? enable() : disable.run())}
        />
        <View className="border-t border-border">
          <Instructions isEnabling={isPending} onEnable={enable} />
        </View>
      </Card>
      <Text variant="caption" color="muted" className="-mt-3 px-1">
        Video sent to a browser isn’t encrypted, so use a Wi-Fi that you trust.
      </Text>
    </Screen>
  );
}
