import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../config/layout';
import { UNDO_TOAST_DURATION_MS } from '../../config/limits';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequiredContext } from '../../hooks/useRuntime';
import { createStyles } from '../../hooks/useTheme';
import { describeError } from '../../i18n';
import { signalSuccess } from './haptics';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
/** Clears the tab bar with a floating button above it, and a footer. */
const BOTTOM_CLEARANCE = sizes.tabBar + sizes.button + 2 * spacing.gap + 4;

interface ToastApi {
  showSuccess(message: string, undo?: () => Promise<unknown>): void;
  /** Shows the translation of any thrown value's error code. */
  showError(error: unknown): void;
}

interface ToastContent {
  message: string;
  isError: boolean;
  durationMs: number;
  undo?: () => Promise<unknown>;
}

const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [toast, setToast] = useState<ToastContent | null>(null);

  const api = useMemo<ToastApi>(
    () => ({
      showSuccess(message, undo) {
        signalSuccess();
        const durationMs = undo ? UNDO_TOAST_DURATION_MS : SUCCESS_DURATION_MS;
        setToast({ message, isError: false, durationMs, undo });
      },
      showError(error) {
        setToast({ message: describeError(error), isError: true, durationMs: ERROR_DURATION_MS });
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction() {
    setToast(null);
    toast?.undo?.().catch(api.showError);
  }

  const undoLink = toast?.undo && <TextLink label={t('common.undo')} onPress={undoAction} />;

  return (
    <ToastContext value={api}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.frame, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
          <Animated.View
            role={toast.isError ? 'alert' : 'status'}
            entering={FadeInDown.duration(160)}
            style={[styles.toast, !toast.undo && styles.passive]}
          >
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              color={toast.isError ? 'danger' : 'success'}
            />
            <Column fills gap={0}>
              <Text variant="control">{toast.message}</Text>
              {isLargeText && undoLink}
            </Column>
            {!isLargeText && undoLink}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.cardPadding,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedShadow,
  },
  passive: { pointerEvents: 'none' },
}));
