import { useTranslation } from 'react-i18next';
import type { Book } from '../../domain/pdfExport/book';
import { useBookExport, type ExportProgress } from '../../hooks/pdfExport/useBookExport';
import { useMissingPhotoCount } from '../../hooks/pdfExport/useMissingPhotoCount';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Footer } from '../ui/Screen';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ExportFooter({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { progress, exportBook, stopExport } = useBookExport();
  const missingCount = useMissingPhotoCount(book);
  const shareLabel =
    book.partCount > 1
      ? t('pdfExport.sharePart', { number: book.partNumber })
      : t('pdfExport.share');

  return (
    <Footer>
      {missingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('pdfExport.missingPhotos.message', { count: missingCount })}
        />
      )}
      {progress && <Progress {...progress} onCancel={stopExport} />}
      <Button
        icon="share-outline"
        label={shareLabel}
        isLoading={progress !== null}
        onPress={() => exportBook(book, missingCount)}
      />
    </Footer>
  );
}

function Progress(props: ExportProgress & { onCancel: () => void }) {
  const { donePhotoCount: done, photoCount: total, onCancel } = props;
  const { t } = useTranslation();
  const label =
    done < total ? t('pdfExport.progress.photos', { done, total }) : t('pdfExport.progress.pages');
  return (
    <Row>
      <Column fills gap={6}>
        <Text variant="metadata" color="secondaryText">
          {label}
        </Text>
        {/* The last unit of the bar stands for the layout, which reports no progress. */}
        <ProgressBar label={label} value={done} total={total + 1} />
      </Column>
      <Button isCompact variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
