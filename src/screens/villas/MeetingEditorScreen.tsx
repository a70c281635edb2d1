import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { Banner } from '../../components/ui/Banner';
import { DateField } from '../../components/ui/DateField';
import { FieldRow } from '../../components/ui/FieldRow';
import { SelectField } from '../../components/ui/SelectField';
import { ServerFormScreen } from '../../components/ui/ServerFormScreen';
import { TextField } from '../../components/ui/TextField';
import { MAX_NAME_LENGTH } from '../../config/limits';
import {
  listMeetingTimes,
  MAX_ADDRESS_LENGTH,
  MAX_NOTE_LENGTH,
  meetingSchema,
  splitInstant,
} from '../../domain/villas/forms';
import { usePutMeetingMutation } from '../../generated/api';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';

export function MeetingEditorScreen({ route }: ScreenProps<'MeetingEditor'>) {
  const { villaId, meeting, lastAddress = '' } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const [putMeeting] = usePutMeetingMutation();
  const [meetingId] = useState(() => meeting?.id ?? createId());
  const start = meeting ? splitInstant(meeting.startsAt) : { date: null, time: '09:00' };
  const form = useForm({
    resolver: zodResolver(meetingSchema),
    defaultValues: { title: '', address: lastAddress, notes: '', ...meeting?.details, ...start },
  });
  const { control } = form;

  return (
    <ServerFormScreen
      title={t(meeting ? 'villas.meetings.edit' : 'villas.meetings.add')}
      form={form}
      submitLabel={t('villas.meetings.save')}
      successMessage={t('villas.meetings.saved')}
      onSubmit={(meetingFields) =>
        putMeeting({ id: villaId, itemId: meetingId, meetingFields }).unwrap()
      }
    >
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={t('records.form.date')}
          minimumDate={today}
        />
        <SelectField
          control={control}
          name="time"
          label={t('villas.meetings.time')}
          options={listMeetingTimes(start.time).map((time) => ({ value: time, label: time }))}
        />
      </FieldRow>
      <TextField
        control={control}
        name="title"
        label={t('villas.meetings.name')}
        lengthLimit={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('villas.meetings.address')}
        icon="location-outline"
        lengthLimit={MAX_ADDRESS_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <TextField
        control={control}
        name="notes"
        label={t('villas.meetings.notes')}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <Banner tone="primary" icon="lock-closed" message={t('villas.meetings.privacy')} />
    </ServerFormScreen>
  );
}
