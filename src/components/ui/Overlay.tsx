import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';

const IOS_DISMISSAL_DURATION_MS = 200;
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 160 } as const;

/** iOS drops a modal or a system picker that is presented while another modal is closing. */
export async function waitForOverlayDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  /** Called by a tap outside the content and by hardware Back. */
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, alignment, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The system's fade has no documented duration, so `waitForOverlayDismissal` could end first.
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.backdrop, { backgroundColor: colors.scrim }, FADE_IN]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { justifyContent: alignment }]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  frame: { flex: 1, pointerEvents: 'box-none' },
});
