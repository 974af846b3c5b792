import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';

import { Artwork, Button, SegmentedControl, Text, TextField, useToast } from '../../components';
import { formatBytes } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const KIND_OPTIONS = [
  { value: 'movie', label: 'Movie' },
  { value: 'series', label: 'Series' },
  { value: 'video', label: 'Other video' },
];

function describePosterError({ code, details }) {
  if (code === 'permissionDenied') return 'Allow access to your photos in Settings, then try again.';
  return code === 'fileTooLarge'
    ? `Choose a picture under ${formatBytes(details.maxBytes)}.`
    : 'Couldn’t use that picture. Try another.';
}

function PosterPicker({ detail }) {
  const { fixMatch } = useServices();
  const showToast = useToast();
  const pick = useAction(() => fixMatch.pickPoster(detail.id), {
    errorMessage: describePosterError,
    onSuccess: (titleId) => titleId && showToast('Poster changed'),
  });
  return (
    <View className="flex-row items-center gap-4">
      <Artwork uri={detail.posterUri ?? detail.frameUri} name={detail.name} width={72} />
      <View className="flex-1 items-start gap-2">
        <Text variant="secondary" color="muted">
          Use any picture on this device.
        </Text>
        <Button
          label="Choose poster"
          icon={ImagePlus}
          variant="tinted"
          size="small"
          isLoading={pick.isPending}
          onPress={pick.run}
        />
      </View>
    </View>
  );
}

/** The fields of a manual correction. Season and episode apply only to a single file. */
export function EditForm({ detail, fields, errors, onChange, isSingleFile, hasPoster }) {
  const getFieldProps = (name) => ({
    value: fields[name],
    error: errors[name],
    onChangeText: (text) => onChange({ [name]: text }),
  });
  return (
    <>
      {hasPoster ? <PosterPicker detail={detail} /> : null}
      <View className="gap-1.5">
        <Text variant="label">Kind</Text>
        <SegmentedControl
          label="Kind"
          options={KIND_OPTIONS}
          value={fields.kind}
          onChange={(kind) => onChange({ kind })}
        />
      </View>
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...getFieldProps('name')} />
      <TextField
        label="Year"
        placeholder="Optional"
        inputMode="numeric"
        maxLength={4}
        {...getFieldProps('year')}
      />
      {fields.kind === 'series' && isSingleFile ? (
        <View className="flex-row gap-3">
          <TextField
            label="Season"
            hint="0 for specials"
            inputMode="numeric"
            className="flex-1"
            {...getFieldProps('seasonNumber')}
          />
          <TextField
            label="Episode"
            inputMode="numeric"
            className="flex-1"
            {...getFieldProps('episodeNumber')}
          />
        </View>
      ) : null}
    </>
  );
}
