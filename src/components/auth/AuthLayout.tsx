import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors } from '../../config/colors';
import { spacing } from '../../config/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStyles } from '../../hooks/useTheme';
import { OfflineBanner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

const PANEL_RADIUS = 28;
/** Keeps the button under the focused field visible too. */
const KEYBOARD_CLEARANCE = 130;

interface AuthLayoutProps {
  title: string;
  /** The large logo with the tagline. */
  isWelcome?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({ title, isWelcome, onBack, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const hasLargeLogo = isWelcome && !isCompact;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      {/* Fixed, so that the light status bar stays over it when the form scrolls. */}
      <LinearGradient
        colors={brandColors.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.55 }}
        style={styles.backdrop}
      />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.brand, hasLargeLogo && styles.largeBrand]}>
          <Logo size={hasLargeLogo ? 92 : 60} />
          <Text variant={isWelcome ? 'display' : 'title'} color="onBrand" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
          {isWelcome && (
            <Text color="onBrandSecondary" isCentered maxFontSizeMultiplier={1.4}>
              {t('auth.tagline')}
            </Text>
          )}
          {onBack && (
            <View style={styles.backButton}>
              <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
            </View>
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + 24 }]}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Text>
          <OfflineBanner message={t('auth.offline')} />
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '75%' },
  content: { flexGrow: 1 },
  brand: { alignItems: 'center', gap: 6, paddingTop: 16, paddingHorizontal: 36, paddingBottom: 34 },
  largeBrand: { paddingTop: 36 },
  backButton: { position: 'absolute', top: 4, left: spacing.gutter - 2 },
  panel: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingTop: 26,
    paddingHorizontal: 20,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
  title: { fontSize: 22 },
}));
