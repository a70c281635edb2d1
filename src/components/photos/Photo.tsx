import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors } from '../../config/colors';
import { radii, spacing } from '../../config/layout';
import type { PhotoSize } from '../../generated/api';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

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

export function ImageViewer({ uri, onClose }: { uri: string | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <ScrollView maximumZoomScale={4} style={styles.backdrop} contentContainerStyle={styles.fill}>
        <Image
          accessibilityLabel={t('photos.photo')}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.fill}
        />
      </ScrollView>
      <View style={[styles.closeButton, { top: insets.top + spacing.smallGap }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </Modal>
  );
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
  backdrop: { backgroundColor: brandColors.photoBackdrop },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', left: spacing.gutter },
}));
