import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanEntry } from '../../domain/plan/entries';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';

export function CompletionBanner({ entry, onUnlink }: { entry: PlanEntry; onUnlink?: () => void }) {
  const { t } = useTranslation();
  const step = t(`plan.steps.${entry.item.step}`);
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      message={t('plan.link.completes', { lesson: entry.lesson.title, step })}
      action={
        onUnlink && (
          <View style={styles.unlink}>
            <IconButton
              isPlain
              icon="close"
              color="success"
              label={t('plan.link.unlink')}
              onPress={onUnlink}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ unlink: { marginVertical: -12, marginRight: -12 } });
