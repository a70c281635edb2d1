import { View } from 'react-native';
import { radii } from '../../config/layout';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The month and day of `instant` in the reader's time zone, or a house when there is none. */
export function DateTile({ instant }: { instant: string | null }) {
  const { format } = useDateFormatter();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {instant === null ? (
        <Icon name="home" size={22} color="primary" />
      ) : (
        <>
          <Text variant="tab" weight="semibold" color="primary">
            {format(instant, 'shortMonth').toUpperCase()}
          </Text>
          <Text variant="heading" weight="bold" color="primary" style={styles.day}>
            {format(instant, 'day')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: 50,
    minHeight: 52,
    paddingHorizontal: 8,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.tones.primary.tint,
  },
  day: { lineHeight: 23 },
}));
