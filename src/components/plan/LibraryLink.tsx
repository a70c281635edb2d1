import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/layout';
import type { Lesson } from '../../generated/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Opens the library lesson that `lesson` was made from, if any. `inset` aligns it with a title. */
export function LibraryLink({ lesson, inset }: { lesson: Lesson; inset: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { libraryItemId, title } = lesson;
  if (libraryItemId === null) return null;
  return (
    <Touchable
      aria-label={`${t('plan.openLesson')}: ${title}`}
      onPress={() => navigation.navigate('LibraryLesson', { libraryItemId })}
      style={[styles.link, { marginLeft: inset }]}
    >
      <Icon name="library-outline" size={15} color="primary" />
      <Text variant="metadata" weight="medium" color="primary">
        {t('plan.openLesson')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes the target's extra height from the padding above it.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    minHeight: sizes.touchTarget,
    marginTop: -16,
    paddingRight: 12,
  },
});
