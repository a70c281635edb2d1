import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

const SLIDE_UP = {
  animationName: { from: { transform: [{ translateY: 48 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

interface SheetContentProps {
  /** Scrolls to the end when the keyboard shrinks the sheet, which iOS does not do by itself. */
  endsWithInput?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It covers toasts, so show a failure inside it or close it first. */
export function Sheet(props: SheetProps & SheetContentProps) {
  const { isOpen, title, onClose, endsWithInput, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducesMotion = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const heightRef = useRef(0);

  function revealEndIfShrunk({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < heightRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
    heightRef.current = layout.height;
  }

  if (!isOpen) return null;
  return (
    <Overlay label={title} alignment="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.gutter },
          !reducesMotion && SLIDE_UP,
        ]}
      >
        <Row style={styles.header}>
          <Column fills>
            <Text role="heading" variant="stackTitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          ref={scrollViewRef}
          onLayout={endsWithInput ? revealEndIfShrunk : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The dark theme's background is as dark as the scrim.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: 20, paddingRight: spacing.gutter - 2, paddingVertical: spacing.gap },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
}));
