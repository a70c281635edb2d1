import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_EXPORT_RECORD_COUNT, type Book } from '../../domain/pdfExport/book';
import { Banner } from '../ui/Banner';
import { Chip, ChipRow } from '../ui/Chip';
import { BookPreview } from './BookPreview';
import { ExportFooter } from './ExportFooter';

/** The preview and the share button of one of `books`, with the choice of part when there are several. */
export function BookParts({ books }: { books: Book[] }) {
  const { t } = useTranslation();
  const [partIndex, setPartIndex] = useState(0);
  const book = books[partIndex] ?? books[0];
  if (!book) return null;

  const total = books.length;
  const partChoice = total > 1 && (
    <>
      <Banner
        tone="primary"
        icon="documents-outline"
        message={t('pdfExport.partsMessage', { limit: MAX_EXPORT_RECORD_COUNT, total })}
      />
      <ChipRow>
        {books.map(({ partNumber }, index) => (
          <Chip
            key={partNumber}
            role="radio"
            label={t('pdfExport.part', { number: partNumber, total })}
            isSelected={partNumber === book.partNumber}
            onPress={() => setPartIndex(index)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <>
      <BookPreview book={book} header={partChoice} />
      {/* The key cancels an export in progress when another part is chosen. */}
      <ExportFooter key={book.partNumber} book={book} />
    </>
  );
}
