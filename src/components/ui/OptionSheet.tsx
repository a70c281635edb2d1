import type { ReactNode } from 'react';
import type { ToneName } from '../../config/colors';
import { Icon, type IconName } from './Icon';
import { ListRow, RowGroup } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

function RadioMark({ isChecked }: { isChecked: boolean }) {
  if (isChecked) return <Icon name="checkmark-circle" size={24} color="primary" />;
  return <Icon name="ellipse-outline" size={24} color="secondaryText" />;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  return (
    <RowGroup>
      {options.map(({ value: optionValue, label, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          role="radio"
          aria-checked={optionValue === value}
          title={label}
          hasChevron={false}
          trailing={<RadioMark isChecked={optionValue === value} />}
          onPress={() => onSelect(optionValue)}
        />
      ))}
    </RowGroup>
  );
}

/** A single choice that applies, and closes, on the tap. */
export function OptionSheet<Value>(props: SheetProps & OptionListProps<Value>) {
  const { options, value, onSelect, ...sheetProps } = props;

  function selectValue(nextValue: Value) {
    sheetProps.onClose();
    onSelect(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onSelect={selectValue} />
    </Sheet>
  );
}
