import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { brandColors } from '../../config/colors';
import { spacing } from '../../config/layout';
import { IconButton } from '../ui/IconButton';

const MAX_ZOOM_SCALE = 4;

/** An image on the whole screen, which a pinch or a double tap enlarges. */
export function ImageViewer({ uri, onClose }: { uri: string | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
          <Image
            accessibilityLabel={t('photos.photo')}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={fitContainer(aspectRatio, windowSize)}
          />
        </ResumableZoom>
        <View style={[styles.closeButton, { top: insets.top + spacing.smallGap }]}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: brandColors.photoBackdrop },
  closeButton: { position: 'absolute', left: spacing.gutter },
});
