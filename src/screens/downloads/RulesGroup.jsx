import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { ListGroup, ListRow, OptionSheet } from '../../components';
import { KEEP_COUNTS } from '../../domain/downloadRules';
import { useAction } from '../../hooks/useAction';
import { useDownloadRules } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { describeKeepCount } from './downloadWording';

const OPTIONS = KEEP_COUNTS.map((value) => ({ value, label: describeKeepCount(value) }));

/** The series that keep their next episodes downloaded. */
export function RulesGroup() {
  const { downloads } = useServices();
  const rules = useDownloadRules().data ?? [];
  const [sheet, setSheet] = useState({ isOpen: false, rule: null });
  const change = useAction((keepCount) => downloads.setKeepCount(sheet.rule.titleId, keepCount));

  return (
    <>
      {rules.length > 0 ? (
        <ListGroup title="Kept ready" footer="Episodes you’ve seen are removed to make room.">
          {rules.map((rule) => (
            <ListRow
              key={rule.titleId}
              icon={Repeat}
              title={rule.titleName}
              subtitle={describeKeepCount(rule.keepCount)}
              onPress={() => setSheet({ isOpen: true, rule })}
            />
          ))}
        </ListGroup>
      ) : null}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        title="Keep downloaded"
        options={OPTIONS}
        value={sheet.rule?.keepCount}
        onChange={change.run}
      />
    </>
  );
}
