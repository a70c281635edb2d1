import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import type { Lesson } from '../../generated/api';
import { Row } from '../ui/Stack';
import { TextLink } from '../ui/TextLink';

/** Opens the library lesson that `lesson` was made from, if any. `inset` aligns it with a title. */
export function LibraryLink({ lesson, inset }: { lesson: Lesson; inset: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { libraryItemId, title } = lesson;
  if (libraryItemId === null) return null;
  return (
    <Row style={[styles.row, { marginLeft: inset }]}>
      <TextLink
        icon="library-outline"
        label={t('plan.openLesson')}
        accessibleLabel={`${t('plan.openLesson')}: ${title}`}
        onPress={() => navigation.navigate('LibraryLesson', { libraryItemId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -4, paddingBottom: spacing.gap } });
