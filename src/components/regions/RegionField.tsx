import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RegionChoice } from '../../domain/regions';
import { ButtonField } from '../ui/ButtonField';
import type { ControlProps } from '../ui/TextField';
import { RegionSheet, type FoundRegion } from './RegionSheet';

/** A municipality search, whose value is a `RegionChoice` or null. */
export function RegionField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & { hint?: string; onSelect?: (region: FoundRegion) => void },
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  const region: RegionChoice | null = field.value;

  function selectRegion(nextRegion: FoundRegion) {
    field.onChange(nextRegion);
    props.onSelect?.(nextRegion);
  }

  return (
    <View>
      <ButtonField
        label={t('regions.label')}
        hint={props.hint}
        errorCode={fieldState.error?.message}
        valueLabel={region?.label ?? null}
        placeholder={t('regions.placeholder')}
        icon="location-outline"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <RegionSheet isOpen={isOpen} onSelect={selectRegion} onClose={() => setIsOpen(false)} />
    </View>
  );
}
