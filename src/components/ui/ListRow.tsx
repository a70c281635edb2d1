import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../../config/colors';
import { spacing } from '../../config/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, or under the title when text is large. */
  detail?: string;
  icon?: IconName;
  tone?: ToneName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to whether the row has `onPress`. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, detail, icon, tone, leading, trailing, hasChevron, onPress, ...rest } =
    props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const detailText = Boolean(detail) && (
    <Text
      variant="metadata"
      color="secondaryText"
      numberOfLines={2}
      style={!isLargeText && styles.endDetail}
    >
      {detail}
    </Text>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <Column fills gap={0}>
        <Text weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="metadata" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {isLargeText && detailText}
      </Column>
      {!isLargeText && detailText}
      {trailing}
      {(hasChevron ?? onPress) && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 52,
    paddingVertical: 8,
  },
  endDetail: { maxWidth: '32%', textAlign: 'right' },
  group: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
