import { useTranslation } from 'react-i18next';
import {
  useRemoveVillaMemberMutation,
  type MemberSummary,
  type VillaDetail,
} from '../../generated/api';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useStore';
import { MemberRow } from '../community/MemberRow';
import { getMemberName } from '../community/memberText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Column, Row } from '../ui/Stack';

export function MemberManager({
  villa,
  onRefresh,
}: {
  villa: VillaDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runConfirmed = useConfirmedAction();
  const [removeMember] = useRemoveVillaMemberMutation();

  function confirmRemoval(member: MemberSummary) {
    void runConfirmed({
      title: t('villas.remove.title', { name: getMemberName(member, t) }),
      message: t('villas.remove.message'),
      confirmLabel: t('villas.remove.confirm'),
      successMessage: t('villas.remove.done'),
      perform: () => removeMember({ id: villa.id, itemId: member.id }).unwrap(),
    });
  }

  return (
    <List
      items={villa.members ?? []}
      getKey={(member) => member.id}
      renderItem={(member) => (
        <Card style={{ paddingVertical: 4 }}>
          <Row>
            <Column fills>
              <MemberRow member={member} />
            </Column>
            {member.id !== villa.coordinator.id && (
              <IconButton
                isPlain
                icon="person-remove-outline"
                label={t('villas.remove.action', { name: getMemberName(member, t) })}
                isDisabled={!isOnline}
                onPress={() => confirmRemoval(member)}
              />
            )}
          </Row>
        </Card>
      )}
      onRefresh={onRefresh}
    />
  );
}
