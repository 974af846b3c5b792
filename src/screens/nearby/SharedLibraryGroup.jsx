import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useStore } from 'zustand';

import { Button, ListGroup, ListRow, SwitchRow } from '../../components';
import { formatCount } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { FORM_FACTOR_STYLES } from './wording';

/** The libraries that paired devices share, and the switch that shares this one. */
export function SharedLibraryGroup({ devices }) {
  const navigation = useNavigation();
  const { pairedDevices } = useServices();
  const isSharingLibrary = useStore(pairedDevices.store, (state) => state.isSharingLibrary);
  const updatePermissions = useAction(pairedDevices.updatePermissions);

  return (
    <ListGroup
      title="Shared libraries"
      footer={
        isSharingLibrary
          ? 'Paired devices can browse and play while Kinora is open here. They can’t change anything.'
          : null
      }
    >
      {devices
        .filter(({ roles }) => roles.includes('sharedLibrary'))
        .map(({ id, name, formFactor, videoCount }) => (
          <ListRow
            key={id}
            {...FORM_FACTOR_STYLES[formFactor]}
            title={name}
            subtitle={formatCount(videoCount, 'video')}
            trailing={
              <Button
                label="Browse"
                aria-label={`Browse ${name}`}
                variant="tinted"
                size="small"
                onPress={() => navigation.navigate('SharedLibrary', { deviceId: id, deviceName: name })}
              />
            }
          />
        ))}
      <SwitchRow
        icon={Share2}
        tint="teal"
        title="Share my library"
        subtitle="With devices you pair"
        value={isSharingLibrary}
        onChange={(value) => updatePermissions.run({ isSharingLibrary: value })}
      />
    </ListGroup>
  );
}
