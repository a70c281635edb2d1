import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../src/components/ui/Button';
import { Sheet } from '../../../src/components/ui/Sheet';
import { radii, sizes } from '../../../src/config/layout';
import { fontFamilies } from '../../../src/config/typography';
import { useTheme } from '../../../src/hooks/useTheme';
import type { DatePickerProps } from '../../../src/services/pickers';

export function DatePicker(props: DatePickerProps) {
  return props.isOpen ? <DateSheet {...props} /> : null;
}

function DateSheet({ title, value, minimumDate, maximumDate, onSelect, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);

  function confirmDate() {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          height: sizes.field,
          padding: '0 14px',
          border: `1px solid ${colors.border}`,
          borderRadius: radii.field,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${fontFamilies.regular}`,
        }}
      />
      <Button label={t('common.done')} isDisabled={date.length !== 10} onPress={confirmDate} />
    </Sheet>
  );
}
