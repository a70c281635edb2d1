import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../domain/arrays';
import type { Child } from '../../generated/api';
import { Chip, ChipRow } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Column } from '../ui/Stack';
import { ChildAvatar } from './ChildAvatar';

interface ChildSelectorProps {
  options: Child[];
  selectedIds: string[];
  allowsMultiple?: boolean;
  errorCode?: string;
  onChange: (childIds: string[]) => void;
}

export function ChildSelector(props: ChildSelectorProps) {
  const { options, selectedIds, allowsMultiple, errorCode, onChange } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAddingChild = useRef(false);
  const firstChildId = options[0]?.id;

  useEffect(() => {
    if (!isAddingChild.current || !firstChildId) return;
    isAddingChild.current = false;
    onChange([firstChildId]);
  }, [firstChildId, onChange]);

  function addFirstChild() {
    isAddingChild.current = true;
    navigation.navigate('ChildEditor', {});
  }

  function toggleChild(childId: string) {
    onChange(allowsMultiple ? toggleValue(selectedIds, childId) : [childId]);
  }

  return (
    <Column gap={8}>
      <ChipRow>
        {options.map((child) => (
          <Chip
            key={child.id}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            label={child.name}
            leading={<ChildAvatar child={child} />}
            isSelected={selectedIds.includes(child.id)}
            onPress={() => toggleChild(child.id)}
          />
        ))}
        {options.length === 0 && (
          <Chip icon="add" label={t('children.add')} onPress={addFirstChild} />
        )}
      </ChipRow>
      <FieldError code={errorCode} />
    </Column>
  );
}
