import { useState } from 'react';

import { ListRow, OptionSheet, SwitchRow, Text } from '../../components';
import { useSetting } from './useSetting';

/** A row that shows a setting's value and opens a sheet of its `options`, with an optional `explanation`. */
export function OptionSettingRow({ settingKey, options, explanation, ...rowProps }) {
  const [value, setValue] = useSetting(settingKey);
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow {...rowProps} value={valueLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        options={options}
        value={value}
        onChange={setValue}
      >
        {explanation ? (
          <Text variant="secondary" color="muted">
            {explanation}
          </Text>
        ) : null}
      </OptionSheet>
    </>
  );
}

/** A row that turns a setting on or off. */
export function SwitchSettingRow({ settingKey, ...rowProps }) {
  const [value, setValue] = useSetting(settingKey);
  return <SwitchRow {...rowProps} value={value} onChange={setValue} />;
}
