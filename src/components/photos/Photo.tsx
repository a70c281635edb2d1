import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../config/layout';
import type { PhotoSize } from '../../generated/api';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ImageViewer } from './ImageViewer';

interface PhotoProps {
  photoPath: string;
  size: PhotoSize;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ photoPath, size, style }: PhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(photoPath, size);
  return (
    <View style={[styles.frame, style]}>
      {uri === null && <Icon name="image-outline" size={28} color="secondaryText" />}
      {uri && (
        <Image
          accessibilityLabel={t('photos.photo')}
          source={{ uri }}
          recyclingKey={photoPath}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** A wide photo that opens full screen. */
export function ExpandablePhoto({ photoPath }: { photoPath: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Touchable aria-label={t('photos.open')} onPress={() => setIsOpen(true)}>
        <Photo photoPath={photoPath} size="full" style={styles.wide} />
      </Touchable>
      {isOpen && <StoredPhotoViewer photoPath={photoPath} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function StoredPhotoViewer({ photoPath, onClose }: { photoPath: string; onClose: () => void }) {
  return <ImageViewer uri={usePhotoUri(photoPath, 'full') ?? undefined} onClose={onClose} />;
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.track,
  },
  wide: { aspectRatio: 16 / 9 },
}));
