import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import {
  useDeleteCommentMutation,
  useMarkAnswerHelpfulMutation,
  useUnmarkAnswerHelpfulMutation,
  type PostComment,
} from '../../generated/api';
import { useAction } from '../../hooks/useAction';
import { useElapsedTimeFormatter } from '../../hooks/useElapsedTimeFormatter';
import { useIsOnline } from '../../hooks/useStore';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { ContentMenu } from './ContentMenu';
import { MemberByline } from './MemberByline';

export function CommentCard({ comment, isAsker }: { comment: PostComment; isAsker: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const formatElapsedTime = useElapsedTimeFormatter();
  const [deleteComment] = useDeleteCommentMutation();
  const [markHelpful] = useMarkAnswerHelpfulMutation();
  const [unmarkHelpful] = useUnmarkAnswerHelpfulMutation();
  const { id, author, isHelpful } = comment;
  const [toggleHelpful, isToggling] = useAction(() =>
    (isHelpful ? unmarkHelpful : markHelpful)({ id }).unwrap(),
  );

  return (
    <Card testID="comment" style={[styles.card, isHelpful && styles.helpful]}>
      {isHelpful && (
        <Tag tone="success" icon="checkmark-circle" label={t('community.thread.helpful')} />
      )}
      <Row>
        <MemberByline member={author} time={formatElapsedTime(comment.createdAt)} />
        <ContentMenu
          key={id}
          targetType="comment"
          targetId={id}
          author={author}
          deleteTarget={() => deleteComment({ id }).unwrap()}
        />
      </Row>
      <Text selectable>{comment.text}</Text>
      {isAsker && (
        <Row style={styles.action}>
          <TextLink
            icon={isHelpful ? 'close-circle-outline' : 'checkmark-circle-outline'}
            color={isHelpful ? 'secondaryText' : 'primary'}
            label={t(isHelpful ? 'community.thread.unmarkHelpful' : 'community.thread.markHelpful')}
            isDisabled={!isOnline || isToggling}
            onPress={toggleHelpful}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 6, paddingTop: spacing.gap },
  helpful: { borderColor: colors.success },
  action: { paddingTop: 4 },
}));
