import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { BrandGradient } from '../ui/HeroCard';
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
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
    >
      {isFocused && <StatusBar style="light" />}
      <BrandGradient style={[styles.brand, { paddingTop: insets.top + (isWelcome ? 36 : 16) }]}>
        <Logo size={isWelcome ? 92 : 60} />
        <Text variant={isWelcome ? 'display' : 'title'} color="onBrand">
          {t('common.appName')}
        </Text>
        {isWelcome && (
          <Text color="onBrandSecondary" isCentered>
            {t('auth.tagline')}
          </Text>
        )}
        {onBack && (
          <View style={[styles.backButton, { top: insets.top + 4 }]}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
          </View>
        )}
      </BrandGradient>
      <View style={[styles.panel, { paddingBottom: insets.bottom + 24 }]}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  brand: { alignItems: 'center', gap: 6, paddingHorizontal: 36, paddingBottom: PANEL_RADIUS + 34 },
  backButton: { position: 'absolute', left: spacing.gutter - 2 },
  panel: {
    gap: spacing.gutter,
    marginTop: -PANEL_RADIUS,
    paddingTop: 26,
    paddingHorizontal: 20,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
  title: { fontSize: 22 },
}));
