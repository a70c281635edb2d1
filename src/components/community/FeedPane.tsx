import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useStore';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FeedIllustration } from './illustrations';
import { PostList } from './PostList';

export function FeedPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const openEditor = () => navigation.navigate('PostEditor', { kind: 'post' });
  return (
    <PostList
      filter={{}}
      bottomPadding={0}
      header={
        <Card onPress={openEditor} style={styles.prompt}>
          <Avatar name={displayName} size={36} />
          <Column fills>
            <Text color="secondaryText">{t('community.feed.prompt')}</Text>
          </Column>
          <Icon name="image-outline" size={22} color="primary" />
        </Card>
      }
      empty={
        <EmptyState
          illustration={<FeedIllustration />}
          title={t('community.feed.empty.title')}
          message={t('community.feed.empty.message')}
        >
          <Button
            icon="create-outline"
            label={t('community.feed.empty.action')}
            onPress={openEditor}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 9 },
});
