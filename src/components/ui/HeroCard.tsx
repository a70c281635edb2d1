import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { brandColors } from '../../config/colors';
import { radii, spacing } from '../../config/layout';
import type { IconName } from './Icon';

export function BrandGradient(props: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return (
    <LinearGradient
      colors={brandColors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

/** The navy card, at most one to a screen. Its text uses `onBrand` and `onBrandSecondary`. */
export function HeroCard({ children, watermark }: { children: ReactNode; watermark?: IconName }) {
  return (
    <BrandGradient style={styles.card}>
      {watermark && <Ionicons aria-hidden name={watermark} size={116} style={styles.watermark} />}
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.smallGap, padding: 17, borderRadius: radii.card, overflow: 'hidden' },
  watermark: { position: 'absolute', right: -8, bottom: -20, color: brandColors.watermark },
});
