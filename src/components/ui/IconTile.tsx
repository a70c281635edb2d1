import { View } from 'react-native';
import type { ToneName } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.tile }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: (radii.field * size) / sizes.tile,
        backgroundColor: colors.tones[tone].tint,
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}
