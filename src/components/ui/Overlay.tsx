import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from '../../hooks/useTheme';

const IOS_DISMISSAL_DURATION_MS = 350;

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
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { justifyContent: alignment }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'box-none' } });
