import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberSummary } from '../../generated/api';
import { useBlockMember } from '../../hooks/moderation/useBlockMember';
import { useIsOnline } from '../../hooks/useStore';
import { MemberByline } from '../community/MemberByline';
import { describeMember, getMemberName } from '../community/memberText';
import { ActionSheet } from '../ui/ActionSheet';
import { StackHeader } from '../ui/Header';
import { IconButton } from '../ui/IconButton';

export function ConversationHeader({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const blockMember = useBlockMember(member, () => {
    if (navigation.isFocused()) navigation.navigate('Home', undefined, { pop: true });
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getMemberName(member, t);
  return (
    <>
      <StackHeader
        title={name}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreOptions')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <MemberByline isInHeader member={member} detail={describeMember(member, t)} />
      </StackHeader>
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('messages.viewProfile'),
            icon: 'person',
            onPress: () => navigation.navigate('MemberProfile', { memberId: member.id }),
          },
          {
            label: t('community.block.member', { name }),
            subtitle: t('messages.reportHint'),
            icon: 'ban',
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: blockMember,
          },
        ]}
      />
    </>
  );
}
