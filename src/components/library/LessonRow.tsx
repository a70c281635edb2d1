import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import type { LibraryItem } from '../../generated/api';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function LessonRow({ item, number }: { item: LibraryItem; number: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isRead = useAppSelector((state) => item.id in state.library.readItemIds);
  const isStored = useAppSelector((state) => item.id in state.library.offlineLessons);
  const status = [isRead && t('library.read'), isStored && t('library.availableOffline')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card onPress={() => navigation.navigate('LibraryLesson', { libraryItemId: item.id })}>
      <Row gap={spacing.gap}>
        <View style={[styles.number, { backgroundColor: colors.tones[item.subject].tint }]}>
          <Text weight="semibold" color={item.subject} maxFontSizeMultiplier={1.4}>
            {number}
          </Text>
        </View>
        <Column fills gap={0}>
          <Text weight="medium">{item.lessonTitle}</Text>
          {status !== '' && (
            <Text variant="metadata" color="secondaryText">
              {status}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
