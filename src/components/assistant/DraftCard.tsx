import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildPrefill, isSavedDraft } from '../../domain/assistant/prefill';
import type { AssistantDraft, AssistantExchange } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { setEditorPrefill } from '../../store/assistantSlice';
import { selectActiveChildren, selectRecords } from '../../store/entitySelectors';
import { SubjectTag } from '../subjects';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CitationLink } from './CitationLink';

interface DraftCardProps {
  exchange: AssistantExchange;
  draft: AssistantDraft;
  /** Returns the draft to the editor under the chat, instead of opening a new editor. */
  fillsEditor: boolean;
}

export function DraftCard({ exchange, draft, fillsEditor }: DraftCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatRelativeDate } = useDateFormatter();
  const children = useAppSelector(selectActiveChildren);
  const prefill = buildPrefill(exchange, draft, children);
  const { namesEarlierDay, ...formValues } = prefill;
  const savedRecordId = useAppSelector(
    (state) => selectRecords(state).find((record) => isSavedDraft(record, prefill))?.id,
  );
  const childNames = children
    .filter(({ id }) => prefill.childIds.includes(id))
    .map(({ name }) => name);

  function fillEditor() {
    dispatch(setEditorPrefill(prefill));
    navigation.goBack();
  }

  function getAction() {
    if (fillsEditor) return { label: t('assistant.draft.use'), onPress: fillEditor };
    if (savedRecordId) {
      return {
        label: t('assistant.draft.openRecord'),
        variant: 'secondary' as const,
        onPress: () => navigation.navigate('RecordDetail', { recordId: savedRecordId }),
      };
    }
    return {
      label: t('assistant.draft.editAndSave'),
      onPress: () => navigation.navigate('RecordEditor', { prefill: formValues }),
    };
  }

  return (
    <Card testID="draft-card" style={!savedRecordId && { borderColor: colors.primary }}>
      <Row wraps justify="space-between">
        <Row wraps style={{ flexShrink: 1 }}>
          <SubjectTag subject={draft.subject} />
          <Text variant="metadata" color="secondaryText">
            {[...childNames, formatRelativeDate(prefill.date)].join(' · ')}
          </Text>
        </Row>
        <Text variant="section" color={savedRecordId ? 'success' : 'secondaryText'}>
          {t(savedRecordId ? 'assistant.draft.saved' : 'assistant.draft.label')}
        </Text>
      </Row>
      <Text variant="cardTitle">{draft.title}</Text>
      <Text variant="control" weight="regular">
        {draft.body}
      </Text>
      {exchange.citations.map((citation) => (
        <CitationLink key={citation.libraryItemId} citation={citation} />
      ))}
      <Button isCompact {...getAction()} />
    </Card>
  );
}
