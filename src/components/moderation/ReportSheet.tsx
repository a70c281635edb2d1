import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { classifyFailure } from '../../api/failures';
import {
  listReportReasons,
  MAX_REPORT_DETAILS_LENGTH,
  reportSchema,
} from '../../domain/moderation/reports';
import { useCreateReportMutation, type NewReport } from '../../generated/api';
import { useIsOnline } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextDraft } from '../../hooks/useTextDraft';
import { OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { OptionList } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useToast } from '../ui/Toast';

interface ReportSheetProps extends Omit<NewReport, 'reason'> {
  onClose: () => void;
}

/** Mount it to open it, so that each report has its own form. Closing it keeps the typed details. */
export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createReport, { error }] = useCreateReportMutation();
  const isOnline = useIsOnline();
  const [storedDetails, storeDetails] = useTextDraft(`report:${targetId}`);
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: null, details: storedDetails },
  });

  // A failure is shown in the sheet, which would cover a toast.
  const [submit, isSubmitting] = useSubmit(form, async (reason) => {
    const { data } = await createReport({ newReport: { targetType, targetId, reason } });
    if (!data) return;
    storeDetails('');
    onClose();
    toast.showSuccess(t('community.report.done'));
  });

  function closeSheet() {
    storeDetails(form.getValues('details'));
    onClose();
  }

  const options = listReportReasons(targetType).map((value) => ({
    value,
    label: t(`community.report.reasons.${value}`),
  }));

  return (
    <Sheet
      isOpen
      endsWithInput
      title={t(`community.report.titles.${targetType}`)}
      onClose={closeSheet}
    >
      <OfflineBanner message={t('auth.offline')} />
      <Text variant="metadata" color="secondaryText">
        {t('community.report.explanation')}
      </Text>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            <OptionList options={options} value={field.value} onSelect={field.onChange} />
            <FieldError code={fieldState.error?.message} />
          </>
        )}
      />
      <TextField
        control={form.control}
        name="details"
        label={t('community.report.details')}
        lengthLimit={MAX_REPORT_DETAILS_LENGTH}
        multiline
        style={{ minHeight: 72 }}
      />
      <FieldError code={error && classifyFailure(error).code} />
      <Button
        label={t('community.report.send')}
        onPress={submit}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
      />
    </Sheet>
  );
}
