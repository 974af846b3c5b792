import { useEffect, useState } from 'react';

import {
  Button,
  DiscardChangesSheet,
  ErrorState,
  ListSkeleton,
  Screen,
  SegmentedControl,
  Text,
  useToast,
} from '../../components';
import { formatCount } from '../../domain/format';
import { parseMediaPath } from '../../domain/naming/parseMediaPath';
import { useAction } from '../../hooks/useAction';
import { useTitleDetail } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { EditForm } from './EditForm';
import { getInitialFields, parseFields } from './editFields';
import { MatchSearch } from './MatchSearch';

const TITLE = 'Fix match';
const MODE_OPTIONS = [
  { value: 'search', label: 'Search' },
  { value: 'edit', label: 'Edit details' },
];

/** An unmatched movie is named after its file, whose year and tags would spoil a search. */
function getInitialSearchText({ matchState, kind, name, files }) {
  return matchState === 'unmatched' && kind === 'movie' ? parseMediaPath(files[0].fileName).name : name;
}

function FixMatch({ detail, fileId, isSaved, onSaved }) {
  const { fixMatch } = useServices();
  const showToast = useToast();
  const file = detail.files.length === 1 ? detail.files[0] : detail.files.find(({ id }) => id === fileId);
  const [mode, setMode] = useState(fileId || !fixMatch.canSearchOnline ? 'edit' : 'search');
  const [searchText, setSearchText] = useState(() => getInitialSearchText(detail));
  const [initialFields] = useState(() => getInitialFields(detail, file));
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { edit, errors } = parseFields(fields);
  const hasChanges = Object.keys(fields).some((name) => fields[name] !== initialFields[name]);
  const save = useAction(() => fixMatch.editDetails({ titleId: detail.id, fileId }, edit), {
    onSuccess: onSaved,
  });

  function submitForm() {
    setHasSubmitted(true);
    if (edit) save.run();
    else showToast('Not saved. Check the marked fields.', { tone: 'danger' });
  }

  return (
    <Screen
      title={TITLE}
      footer={
        mode === 'edit' ? <Button label="Save" isLoading={save.isPending} onPress={submitForm} /> : null
      }
    >
      <Text variant="secondary" color="muted" numberOfLines={2} className="-my-2 text-center">
        {file?.fileName ?? `${detail.name}, ${formatCount(detail.files.length, 'file')}`}
      </Text>
      {fileId ? null : (
        <SegmentedControl label="How to fix" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {mode === 'search' ? (
        <MatchSearch
          detail={detail}
          text={searchText}
          onChangeText={setSearchText}
          onSaved={onSaved}
          onEdit={() => setMode('edit')}
        />
      ) : (
        <EditForm
          detail={detail}
          fields={fields}
          errors={(hasSubmitted && errors) || {}}
          onChange={(patch) => setFields({ ...fields, ...patch })}
          isSingleFile={Boolean(file)}
          hasPoster={!fileId}
        />
      )}
      <DiscardChangesSheet hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}

/** Corrects the title `route.params.titleId`, or only its file `fileId`, and then shows the result's Detail. */
export function FixMatchScreen({ navigation, route }) {
  const { titleId, fileId } = route.params;
  const showToast = useToast();
  const query = useTitleDetail(titleId);
  const [savedTitleId, setSavedTitleId] = useState(null);
  // A correction can merge this title away; the form stays until the screen has closed.
  const [detail, setDetail] = useState(query.data);
  if (query.data && query.data !== detail) setDetail(query.data);

  useEffect(() => {
    if (!savedTitleId) return;
    showToast('Details updated');
    navigation.popTo('Detail', { titleId: savedTitleId });
  }, [savedTitleId, navigation, showToast]);

  if (detail)
    return (
      <FixMatch detail={detail} fileId={fileId} isSaved={savedTitleId !== null} onSaved={setSavedTitleId} />
    );
  return (
    <Screen title={TITLE}>
      {query.isPending ? <ListSkeleton /> : <ErrorState onRetry={query.refetch} />}
    </Screen>
  );
}
