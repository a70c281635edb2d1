import { useWindowDimensions, View } from 'react-native';
import { radii } from '../../config/layout';
import { useServices } from '../../hooks/useRuntime';
import { createStyles } from '../../hooks/useTheme';
import type { AreaMapProps } from '../../services/map';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const WINDOW_HEIGHT_SHARE = 0.28;

/** A map with a caption. In a build that has no map, the caption alone. */
export function MapCard({ caption, ...mapProps }: AreaMapProps & { caption: string }) {
  const { AreaMap } = useServices();
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  const captionView = (
    <Row gap={6} style={styles.caption}>
      <Icon name="location" size={16} color="primary" />
      <Text variant="metadata" weight="medium" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </Row>
  );
  if (!AreaMap) return captionView;
  return (
    <View style={[styles.frame, { height }]}>
      <AreaMap {...mapProps} />
      {captionView}
    </View>
  );
}

/** The map, in a build that has one, above a few cards. */
export function VillaSkeleton() {
  const { AreaMap } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  return (
    <>
      {AreaMap && <Skeleton height={height} radius={radii.card} />}
      <SkeletonList />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    padding: 10,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  caption: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
    pointerEvents: 'none',
  },
}));
