import { StyleSheet, View } from 'react-native';
import { brandColors, type ToneName } from '../../config/colors';
import { radii } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  /** `onBrand` is amber, for a `HeroCard`; `accent` is amber on a surface. */
  tone?: ToneName | 'onBrand' | 'accent';
}

export function ProgressBar({ label, value, total, tone = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const amberFills = { onBrand: brandColors.accent, accent: brandColors.accentDeep };
  const isAmber = tone === 'onBrand' || tone === 'accent';
  const fillColor = isAmber ? amberFills[tone] : colors.tones[tone].foreground;
  const trackColor = tone === 'onBrand' ? brandColors.track : colors.track;
  const percentage = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, alignSelf: 'stretch', borderRadius: radii.round },
});
