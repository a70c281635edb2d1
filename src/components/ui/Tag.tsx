import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../config/colors';
import { radii } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Tag({ label, tone = 'other', icon }: TagProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.round,
  },
});
