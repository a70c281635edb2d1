import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { radii, sizes, spacing } from '../../config/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;
/** How much of the next chip shows after one that was scrolled into view. */
const NEXT_CHIP_PEEK_WIDTH = 48;

const RevealChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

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
  const isLargeText = useIsLargeText();
  const revealChip = useContext(RevealChipContext);
  const hasLayoutRef = useRef(false);

  function revealIfPreselected({ nativeEvent }: LayoutChangeEvent) {
    if (isSelected && !hasLayoutRef.current) revealChip?.(nativeEvent.layout);
    hasLayoutRef.current = true;
  }

  return (
    <Touchable
      role={role}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      onLayout={revealIfPreselected}
      style={[styles.target, isLargeText && styles.largeTarget]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="control" color={color} numberOfLines={isLargeText ? 2 : 1}>
          {label}
        </Text>
        <CountBadge count={count} isInverted={isSelected} />
        {props.hasChevron && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap, so that every choice is visible. Their touch targets space the lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

/** A line of chips that scrolls to the screen's edges. Its parent has the gutter as padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({ x, width }: LayoutRectangle) {
    const overflowWidth = x + width - windowWidth;
    if (overflowWidth <= 0) return;
    scrollViewRef.current?.scrollTo({ x: overflowWidth + NEXT_CHIP_PEEK_WIDTH, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { paddingVertical: TARGET_PADDING, maxWidth: 260 },
  largeTarget: { maxWidth: 360 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  leading: { marginLeft: -7 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.smallGap,
    marginVertical: -TARGET_PADDING,
  },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -TARGET_PADDING,
  },
  rowContent: { gap: spacing.smallGap, paddingHorizontal: spacing.gutter },
}));
