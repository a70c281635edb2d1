import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../config/layout';
import type { LessonFile } from '../../generated/api';
import { useLibraryStore } from '../../hooks/library/useLibraryStore';
import { useIsOnline } from '../../hooks/useStore';
import { createStyles } from '../../hooks/useTheme';
import { ImageViewer } from '../photos/ImageViewer';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function LessonImage({ itemId, file }: { itemId: string; file: LessonFile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const libraryStore = useLibraryStore();
  const isOnline = useIsOnline();
  /** Undefined while it loads, and null if it could not be loaded. */
  const [uri, setUri] = useState<string | null>();
  const [attemptCount, setAttemptCount] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    libraryStore.loadFileUri(itemId, file).then(setUri, () => setUri(null));
  }, [libraryStore, itemId, file, isOnline, attemptCount]);

  return (
    <>
      <Touchable
        aria-label={uri === null ? t('library.imageFailed') : file.title || t('photos.open')}
        style={[styles.frame, { aspectRatio: file.aspectRatio ?? 1 }]}
        onPress={() => (uri ? setIsOpen(true) : setAttemptCount(attemptCount + 1))}
      >
        {uri && (
          <Image
            accessibilityLabel={file.title}
            source={{ uri }}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri === null && (
          <>
            <Icon name="image-outline" size={28} color="secondaryText" />
            <Text variant="metadata" color="secondaryText" isCentered>
              {t('library.imageFailed')}
            </Text>
          </>
        )}
      </Touchable>
      {isOpen && uri && <ImageViewer uri={uri} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
}));
