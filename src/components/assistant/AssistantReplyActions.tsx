import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import { ReportSheet } from '../moderation/ReportSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface AssistantReplyActionsProps {
  /** The id of the assistant's stored reply, for a report. */
  messageId: string;
  /** The member's question, when the reply cites no lesson and a group could answer it. */
  unansweredQuestion: string | null;
}

export function AssistantReplyActions(props: AssistantReplyActionsProps) {
  const { messageId, unansweredQuestion: text } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Row gap={4} style={text === null && styles.alone}>
      {text !== null && (
        <Button
          isCompact
          variant="secondary"
          style={styles.button}
          label={t('community.askGroup')}
          onPress={() => navigation.navigate('PostEditor', { kind: 'question', text })}
        />
      )}
      <IconButton
        isPlain
        icon="flag-outline"
        label={t('community.report.titles.assistant_message')}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <ReportSheet
          targetType="assistant_message"
          targetId={messageId}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
  // The icon's own padding spaces it from the reply.
  alone: { marginVertical: -spacing.smallGap },
});
