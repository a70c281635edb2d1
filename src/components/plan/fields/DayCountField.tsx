import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_POSTPONE_DAY_COUNT, type Postponement } from '../../../domain/plan/rescheduling';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { Field, useFieldBoxStyles } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

export function DayCountField({ control }: { control: Control<Postponement> }) {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const { field } = useController({ control, name: 'dayCount' });
  const count = field.value;
  const countLabel = t('plan.postpone.dayCount', { count });
  useVoiceOverAnnouncement(countLabel);
  return (
    <Field label={t('plan.postpone.by')}>
      <View style={[boxStyles.box, styles.box]}>
        <IconButton
          isPlain
          color="primary"
          icon="remove"
          label={t('plan.postpone.fewerDays')}
          isDisabled={count <= 1}
          onPress={() => field.onChange(count - 1)}
        />
        {/* A native Text drops `aria-live`. */}
        <View accessible aria-live="polite" style={styles.value}>
          <Text weight="medium" isCentered>
            {countLabel}
          </Text>
        </View>
        <IconButton
          isPlain
          color="primary"
          icon="add"
          label={t('plan.postpone.moreDays')}
          isDisabled={count >= MAX_POSTPONE_DAY_COUNT}
          onPress={() => field.onChange(count + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 2 }, value: { flex: 1 } });
