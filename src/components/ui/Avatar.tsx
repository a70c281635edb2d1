import { View } from 'react-native';
import type { ToneName } from '../../config/colors';
import { getInitials } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['art', 'science', 'history', 'geography', 'math', 'primary'] as const;

export function getAvatarTone(index: number): ToneName {
  return AVATAR_TONES[index % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`. */
  tone?: ToneName;
  initialCount?: 1 | 2;
}

export function Avatar({ name, size = 40, tone, initialCount = 2 }: AvatarProps) {
  const { colors } = useTheme();
  const nameHash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = tone ?? getAvatarTone(nameHash);
  const initials = getInitials(name, initialCount);
  const fontSize = Math.max(11, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 2,
        backgroundColor: colors.tones[color].tint,
      }}
    >
      {initials === '' ? (
        <Icon name="person" size={size / 2} color={color} />
      ) : (
        <Text
          weight="semibold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}
