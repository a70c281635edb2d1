import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

/** A member's own words inside a staff card. */
export function Quote(props: { title: string; text: string; children?: ReactNode }) {
  return (
    <View style={useStyles().quote}>
      <Text variant="control" weight="semibold">
        {props.title}
      </Text>
      <Text variant="control" weight="regular" selectable>
        {props.text}
      </Text>
      {props.children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quote: {
    gap: 4,
    padding: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
