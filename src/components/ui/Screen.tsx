import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';

/** Room for the touch targets of a chip row that comes first, which the scroll view would clip. */
const TOP_OVERHANG = 4;

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The page background and the top inset, for a screen that scrolls by itself, as a list does. */
export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

/** Scrolling content with the gutter. The focused field and `footer` stay above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScreenProps & { footer?: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.gutter + (footer ? 0 : insets.bottom);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.gutter}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // Lets a hardware keyboard scroll content that holds no control.
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

/** The bar at the bottom of a stack screen, clear of the home indicator. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: spacing.gap + insets.bottom }]}>{children}</View>
  );
}

/** Gutter padding for content that stays fixed above a list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { marginTop: -TOP_OVERHANG },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingTop: TOP_OVERHANG,
    paddingHorizontal: spacing.gutter,
  },
  toolbar: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  footer: {
    gap: spacing.smallGap,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
