import { useTranslation } from 'react-i18next';
import type { AssistantExchange } from '../../generated/api';
import { describeError } from '../../i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChatBubble } from '../ui/ChatBubble';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AssistantMessageRow } from './AssistantMessageRow';
import { AssistantReplyActions } from './AssistantReplyActions';
import { CitationLink } from './CitationLink';
import { DraftCard } from './DraftCard';
import { TypingIndicator } from './TypingIndicator';

export function Exchange(props: { exchange: AssistantExchange; fillsEditor: boolean }) {
  const { exchange, fillsEditor } = props;
  const { messageId, mode, requestText, text, draft, citations } = exchange;
  const isUnanswered = mode === 'question' && citations.length === 0;
  return (
    <Column>
      <ChatBubble isOwn text={requestText} />
      <AssistantMessageRow>
        {mode === 'question' && !isUnanswered ? (
          <AnswerCard exchange={exchange} />
        ) : (
          <ChatBubble isOwn={false} text={text} />
        )}
        {draft && <DraftCard exchange={exchange} draft={draft} fillsEditor={fillsEditor} />}
        <AssistantReplyActions
          messageId={messageId}
          unansweredQuestion={isUnanswered ? requestText : null}
        />
      </AssistantMessageRow>
    </Column>
  );
}

function AnswerCard({ exchange: { text, citations } }: { exchange: AssistantExchange }) {
  const { t } = useTranslation();
  return (
    <Card>
      {text.split(/\n{2,}/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      <Text variant="section" color="secondaryText" style={{ marginTop: 4 }}>
        {t('assistant.sources')}
      </Text>
      {citations.map((citation) => (
        <CitationLink key={citation.libraryItemId} citation={citation} />
      ))}
    </Card>
  );
}

/** A message that has no reply yet: it is being answered, or it failed with `error`. */
export function PendingExchange(props: { text: string; error: unknown; onRetry: () => void }) {
  const { text, error, onRetry } = props;
  const { t } = useTranslation();
  return (
    <Column>
      <ChatBubble isOwn text={text} />
      <AssistantMessageRow>
        {error ? (
          <>
            <Banner tone="danger" icon="alert-circle" message={describeError(error)} />
            <Button
              isCompact
              variant="secondary"
              icon="refresh"
              label={t('common.tryAgain')}
              onPress={onRetry}
            />
          </>
        ) : (
          <TypingIndicator />
        )}
      </AssistantMessageRow>
    </Column>
  );
}
