import { useTranslation } from 'react-i18next';
import { SUBJECTS } from '../domain/entities';
import type { Subject } from '../generated/api';
import type { IconName } from './ui/Icon';
import type { Option } from './ui/OptionSheet';
import { Tag } from './ui/Tag';

/** A subject's tone has the subject's own name. */
export const SUBJECT_ICONS: Record<Subject, IconName> = {
  portuguese: 'book',
  math: 'calculator',
  science: 'leaf',
  history: 'hourglass',
  geography: 'earth',
  art: 'color-palette',
  other: 'shapes',
};

export function SubjectTag({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  return <Tag label={t(`subjects.${subject}`)} tone={subject} icon={SUBJECT_ICONS[subject]} />;
}

export function useSubjectOptions(): Option<Subject>[] {
  const { t } = useTranslation();
  return SUBJECTS.map((subject) => ({
    value: subject,
    label: t(`subjects.${subject}`),
    icon: SUBJECT_ICONS[subject],
    tone: subject,
  }));
}
