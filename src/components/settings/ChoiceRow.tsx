import { useState } from 'react';
import type { ToneName } from '../../config/colors';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { OptionSheet, type Option } from '../ui/OptionSheet';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  tone: ToneName;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the current choice and opens the others. */
export function ChoiceRow<Value>({ icon, tone, ...choiceProps }: ChoiceRowProps<Value>) {
  const { title, options, value } = choiceProps;
  const [isOpen, setIsOpen] = useState(false);
  const detail = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        tone={tone}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choiceProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
