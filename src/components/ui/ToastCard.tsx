import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { radii, spacing } from '../../config/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface ToastCardProps {
  message: string;
  isError: boolean;
  onUndo?: () => void;
}

export function ToastCard({ message, isError, onUndo }: ToastCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const undoLink = onUndo && <TextLink label={t('common.undo')} onPress={onUndo} />;
  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeInDown.duration(160)}
      style={[styles.card, !onUndo && styles.passive]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Column fills gap={0}>
        <Text variant="control">{message}</Text>
        {isLargeText && undoLink}
      </Column>
      {!isLargeText && undoLink}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.cardPadding,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedShadow,
  },
  passive: { pointerEvents: 'none' },
}));
