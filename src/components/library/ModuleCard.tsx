import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { LibraryModule } from '../../domain/library/catalog';
import { useMissingLessons } from '../../hooks/library/useModuleDownload';
import { SUBJECT_ICONS } from '../subjects';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { ModuleProgress } from './ModuleProgress';

export function ModuleCard({ module }: { module: LibraryModule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDownloaded = useMissingLessons(module).length === 0;
  return (
    <Card onPress={() => navigation.navigate('LibraryModule', { moduleKey: module.key })}>
      <Row gap={spacing.gap} style={{ marginBottom: 4 }}>
        <IconTile icon={SUBJECT_ICONS[module.subject]} tone={module.subject} />
        <Column fills gap={2}>
          <Text variant="cardTitle">{module.name}</Text>
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {module.lessons.map((item) => item.lessonTitle).join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <ModuleProgress module={module} />
      {isDownloaded && (
        <Tag tone="success" icon="checkmark-circle" label={t('library.availableOffline')} />
      )}
    </Card>
  );
}
