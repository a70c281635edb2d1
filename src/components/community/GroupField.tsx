import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PostFormValues } from '../../domain/community/posts';
import { useGroups } from '../../hooks/community/useGroups';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { TextLink } from '../ui/TextLink';

export function GroupField({ control }: { control: Control<PostFormValues> }) {
  const { t } = useTranslation();
  const { groups, error, refetch } = useGroups();
  const { field, fieldState } = useController({ control, name: 'groupId' });
  const isMember = groups?.find(({ id }) => id === field.value)?.isMember;
  return (
    <Field
      label={t('community.editor.group')}
      labelAccessory={
        !groups && error && <TextLink label={t('common.tryAgain')} onPress={refetch} />
      }
      hint={isMember === false ? t('community.editor.joinsGroup') : undefined}
      errorCode={fieldState.error?.message}
    >
      <ChipGroup>
        {groups?.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
