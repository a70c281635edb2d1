import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { useTheme } from '../../hooks/useTheme';

/**
 * The frame of an empty-state drawing, on a 200×140 canvas. Children inherit a primary outline
 * and a surface fill; use `brandColors.accent` for one detail.
 */
export function Illustration({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={200} height={140} viewBox="0 0 200 140">
      <Ellipse cx={100} cy={74} rx={92} ry={64} fill={colors.tones.primary.tint} />
      <Path d="M34 10l3 9 9 3-9 3-3 9-3-9-9-3 9-3z" fill={brandColors.accent} />
      <G
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}

export function SearchIllustration() {
  return (
    <Illustration>
      <Path d="M121 96l10-4 24 24-10 10-24-24z" fill={brandColors.accent} />
      <Circle cx={96} cy={68} r={40} />
      <Path d="M78 60h36M78 76h22" strokeOpacity={0.4} />
    </Illustration>
  );
}

export function CloudIllustration() {
  return (
    <Illustration>
      <Path d="M66 104a24 24 0 0 1-2-48 36 36 0 0 1 69-4 26 26 0 0 1 1 52z" />
      <Circle cx={132} cy={102} r={18} fill={brandColors.accent} />
      <Path d="M132 93v10M132 111v.1" stroke={brandColors.onAccent} />
    </Illustration>
  );
}
