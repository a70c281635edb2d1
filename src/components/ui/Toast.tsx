import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config/layout';
import { UNDO_TOAST_DURATION_MS } from '../../config/limits';
import { useRequiredContext } from '../../hooks/useRuntime';
import { IsDarkContext, useTheme } from '../../hooks/useTheme';
import { describeError } from '../../i18n';
import { signalSuccess } from './haptics';
import { ToastCard } from './ToastCard';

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
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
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

  return (
    <ToastContext value={api}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.frame, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
          {/* The opposite theme sets it apart from the cards under it. */}
          <IsDarkContext value={!isDark}>
            <ToastCard
              message={toast.message}
              isError={toast.isError}
              onUndo={toast.undo && undoAction}
            />
          </IsDarkContext>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
