import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StoredRecord } from '../../domain/entities';
import { Button } from '../ui/Button';

export function ShareRecordButton({ record }: { record: StoredRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = `${record.title}\n\n${record.body}`;
  return (
    <Button
      variant="secondary"
      icon="people-outline"
      label={t('community.shareRecord')}
      onPress={() =>
        navigation.navigate('PostEditor', { kind: 'record', text, photoPath: record.photoPath })
      }
    />
  );
}
