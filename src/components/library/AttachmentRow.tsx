import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeFile } from '../../domain/library/files';
import type { LessonFile } from '../../generated/api';
import { useOpenAttachment } from '../../hooks/library/useOpenAttachment';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function AttachmentRow({ itemId, file }: { itemId: string; file: LessonFile }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const [openAttachment, isOpening] = useOpenAttachment(itemId);
  return (
    <ListRow
      icon="document-attach"
      title={file.title}
      subtitle={describeFile(file, i18n.language)}
      hasChevron={false}
      trailing={
        isOpening ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="download-outline" color="primary" />
        )
      }
      onPress={() => openAttachment(file)}
    />
  );
}
