import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';

import { Button, ListGroup, ListRow, Sheet, Text, useToast } from '../../components';
import { formatCount } from '../../domain/format';
import { getFileName } from '../../domain/paths';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { describeImportFailure, describeImportOutcome } from './importMessages';

const PICKER_ERRORS = {
  permissionDenied: {
    title: 'Kinora can’t reach your videos',
    message: 'Allow access to your files and photos in Settings, then try again.',
  },
  pickerFailed: {
    title: 'Couldn’t open your videos',
    message: 'If they are stored in the cloud, check your connection and try again.',
  },
};

function describeProblem(result) {
  return (
    PICKER_ERRORS[result.errorCode] ?? {
      title: `Couldn’t add ${formatCount(result.failed.length, 'file')}`,
      message: `${describeImportOutcome(result)}. Your originals are untouched.`,
    }
  );
}

/** Reports each finished import: a toast if all went well, else a sheet that names every failure. */
export function ImportResultSheet() {
  const { importer, systemSettings } = useServices();
  const showToast = useToast();
  const [result, setResult] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const problem = result && describeProblem(result);
  useAnnouncement(isOpen && problem.title);

  useEffect(
    () =>
      importer.store.subscribe(({ result: newResult }) => {
        if (!newResult) return;
        importer.dismissResult();
        if (newResult.errorCode || newResult.failed.length > 0) {
          setResult(newResult);
          setIsOpen(true);
        } else {
          showToast(describeImportOutcome(newResult));
        }
      }),
    [importer, showToast],
  );

  if (!result) return null;
  const close = () => setIsOpen(false);
  const isDenied = result.errorCode === 'permissionDenied';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={problem.title}
      footer={
        <>
          {isDenied ? <Button label="Open Settings" onPress={systemSettings.open} /> : null}
          <Button label="Done" variant={isDenied ? 'secondary' : 'primary'} onPress={close} />
        </>
      }
    >
      <Text color="muted">{problem.message}</Text>
      {result.failed.length > 0 ? (
        <ListGroup>
          {result.failed.map((failure, index) => (
            <ListRow
              key={index}
              icon={FileX}
              tint="danger"
              title={getFileName(failure.path)}
              subtitle={describeImportFailure(failure)}
            />
          ))}
        </ListGroup>
      ) : null}
    </Sheet>
  );
}
