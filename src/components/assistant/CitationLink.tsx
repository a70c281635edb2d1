import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { radii, sizes } from '../../config/layout';
import type { Citation } from '../../generated/api';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function CitationLink({ citation }: { citation: Citation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { libraryItemId, lessonTitle, stage, subject, module } = citation;
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => navigation.navigate('LibraryLesson', { libraryItemId })}
    >
      <Icon name="library-outline" color="primary" />
      <Column fills gap={0}>
        <Text variant="metadata" weight="medium" color="primary">
          {lessonTitle}
        </Text>
        <Text variant="caption" weight="regular" color="secondaryText">
          {[t(`stages.${stage}`), t(`subjects.${subject}`), module].join(' · ')}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
