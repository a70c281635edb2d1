import { View } from 'react-native';
import { radii, sizes } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tab } from './Tab';
import { Text } from './Text';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; icon?: IconName; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {props.segments.map(({ value, label, icon, count = 0 }, index) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Tab
            key={value}
            index={index}
            tabCount={props.segments.length}
            aria-selected={isSelected}
            aria-label={count > 0 ? `${label}, ${count}` : label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="control" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
            <CountBadge count={count} />
          </Tab>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.field,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: '28%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: 6,
    borderRadius: radii.field - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: colors.cardShadow },
}));
