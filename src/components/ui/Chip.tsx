import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, sizes, spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `button` opens something; `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  hasChevron?: boolean;
  count?: number;
}

export function Chip(props: ChipProps) {
  const { label, onPress, role = 'button', isSelected = false, icon, leading, count = 0 } = props;
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="control" color={color} numberOfLines={1}>
          {label}
        </Text>
        <CountBadge count={count} isInverted={isSelected} />
        {props.hasChevron && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls to the screen's edges. Its parent has the gutter as padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { paddingVertical: TARGET_PADDING, maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  leading: { marginLeft: -7 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -TARGET_PADDING,
  },
  rowContent: { gap: spacing.smallGap, paddingHorizontal: spacing.gutter },
}));
