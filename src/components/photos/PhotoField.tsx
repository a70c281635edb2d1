import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/layout';
import { useAction } from '../../hooks/useAction';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import type { PhotoSource } from '../../services/photoPicker';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { useDialog } from '../ui/Dialog';
import { FieldRow } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { ExpandablePhoto } from './Photo';

const PLACEHOLDER_HEIGHT = 200;

interface PhotoFieldProps {
  photoPath: string | null;
  /** Receives a local `photoPath`, or null when the photo is removed. */
  onChange: (photoPath: string | null) => void;
  /** Awaited before a picker opens, which is when Android may kill the app. */
  onBeforePick?: () => Promise<void>;
  /** True from opening a picker until its photo is resized and stored, when a save would miss it. */
  onPickingChange?: (isPicking: boolean) => void;
}

export function PhotoField(props: PhotoFieldProps) {
  const { photoPath, onChange, onBeforePick, onPickingChange } = props;
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { photos } = useRuntime();
  const dialog = useDialog();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function offerGallery(): Promise<boolean> {
    return dialog.confirm({
      title: t('photos.cameraDenied.title'),
      message: t('photos.cameraDenied.message'),
      confirmLabel: t('photos.choose'),
    });
  }

  const [pickPhoto, isPicking] = useAction(async (source: PhotoSource) => {
    await onBeforePick?.();
    let result = await photoPicker.pickPhoto(source);
    if (result.status === 'denied' && (await offerGallery())) {
      result = await photoPicker.pickPhoto('gallery');
    }
    if (result.status === 'picked') onChange(await photos.addLocalPhoto(result.jpegBytes));
  });

  useEffect(() => onPickingChange?.(isPicking), [isPicking, onPickingChange]);

  const sourceActions = [
    { label: t('photos.take'), icon: 'camera-outline', onPress: () => pickPhoto('camera') },
    { label: t('photos.choose'), icon: 'images-outline', onPress: () => pickPhoto('gallery') },
  ] as const;

  if (isPicking) {
    return (
      <SkeletonList count={1}>
        <Skeleton height={PLACEHOLDER_HEIGHT} />
      </SkeletonList>
    );
  }
  if (photoPath === null) {
    return (
      <FieldRow>
        {sourceActions.map((action) => (
          <Button key={action.icon} {...action} variant="secondary" isCompact />
        ))}
      </FieldRow>
    );
  }
  return (
    <View>
      <ExpandablePhoto photoPath={photoPath} />
      <Row gap={2} style={styles.actions}>
        <IconButton
          icon="camera-outline"
          label={t('photos.replace')}
          onPress={() => setIsMenuOpen(true)}
        />
        <IconButton
          icon="trash-outline"
          label={t('photos.remove')}
          onPress={() => onChange(null)}
        />
      </Row>
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('photos.replace')}
        actions={[...sourceActions]}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: spacing.smallGap, right: spacing.smallGap },
});
