import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PeriodNavigatorProps {
  period: 'week' | 'month';
  title: string;
  includesToday: boolean;
  /** Returns the date that is `offset` periods from the selected one. */
  getAdjacentDate: (offset: 1 | -1) => string;
  onSelectDate: (date: string) => void;
}

export function PeriodNavigator(props: PeriodNavigatorProps) {
  const { period, title, includesToday, getAdjacentDate, onSelectDate } = props;
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row gap={0}>
      <IconButton
        isPlain
        color="text"
        icon="chevron-back"
        label={t(`plan.navigation.${period}.previous`)}
        onPress={() => onSelectDate(getAdjacentDate(-1))}
      />
      <Text
        role="heading"
        variant="cardTitle"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {!includesToday && (
        <IconButton
          isPlain
          color="primary"
          icon="today-outline"
          label={t('plan.navigation.today')}
          onPress={() => onSelectDate(today)}
        />
      )}
      <IconButton
        isPlain
        color="text"
        icon="chevron-forward"
        label={t(`plan.navigation.${period}.next`)}
        onPress={() => onSelectDate(getAdjacentDate(1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
