import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { brandColors } from '../../config/colors';
import type { AchievementKey } from '../../generated/api';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../ui/Icon';

const ICONS: Record<AchievementKey, IconName> = {
  first_record: 'create',
  records_10: 'albums',
  records_100: 'library',
  streak_7: 'flame',
  plan_week_done: 'calendar',
  first_post: 'chatbubbles',
};

interface MedalProps {
  achievementKey: AchievementKey;
  isEarned: boolean;
  size: number;
}

export function Medal({ achievementKey, isEarned, size }: MedalProps) {
  const { colors } = useTheme();
  const borderRadius = size / 2;
  const boxShadow = isEarned ? `0 0 0 4px ${colors.tones.warning.tint}` : undefined;
  // On iOS a gradient clips its own shadow and ignores `aria-hidden`.
  return (
    <View aria-hidden style={{ borderRadius, boxShadow }}>
      <LinearGradient
        colors={
          isEarned ? [brandColors.accent, brandColors.accentDeep] : [colors.track, colors.track]
        }
        style={{
          width: size,
          height: size,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius,
        }}
      >
        <Ionicons
          name={ICONS[achievementKey]}
          size={Math.round(size * 0.44)}
          color={isEarned ? brandColors.onAccent : colors.secondaryText}
        />
      </LinearGradient>
    </View>
  );
}
