import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { radii, sizes } from '../../config/layout';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The dashed button at the end of a day. */
export function AddItemButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('plan.addTo', { date: format(date, 'weekdayDayMonth') })}
      onPress={() => navigation.navigate('PlanItemEditor', { dueDate: date })}
      style={styles.button}
    >
      <Icon name="add" size={18} color="primary" />
      <Text variant="control" color="primary">
        {t('plan.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
