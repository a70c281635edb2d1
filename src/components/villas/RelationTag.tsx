import { useTranslation } from 'react-i18next';
import type { VillaRelation } from '../../generated/api';
import { Tag } from '../ui/Tag';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  declined: { tone: 'other', icon: 'close-circle-outline' },
  member: { tone: 'success', icon: 'checkmark-circle' },
  coordinator: { tone: 'math', icon: 'star' },
} as const;

export function RelationTag({ relation }: { relation: VillaRelation }) {
  const { t } = useTranslation();
  if (relation === 'none') return null;
  return <Tag {...APPEARANCES[relation]} label={t(`villas.relations.${relation}`)} />;
}
