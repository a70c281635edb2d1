import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { Row } from '../ui/Stack';

const DOT_DELAYS_MS = [0, 160, 320];
const BOUNCE = {
  animationName: { to: { opacity: 0.35, transform: [{ translateY: -3 }] } },
  animationDuration: 480,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('assistant.typing')}
      gap={6}
      style={styles.bubble}
    >
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !reducesMotion && { ...BOUNCE, animationDelay }]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    padding: 16,
    borderRadius: 18,
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.secondaryText },
}));
