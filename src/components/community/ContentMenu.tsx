import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberSummary } from '../../generated/api';
import { useBlockMember } from '../../hooks/moderation/useBlockMember';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount, useIsOnline } from '../../hooks/useStore';
import { ReportSheet } from '../moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { getMemberName } from './memberText';

interface ContentMenuProps {
  targetType: 'post' | 'comment';
  targetId: string;
  author: MemberSummary;
  deleteTarget: () => Promise<unknown>;
  /** Called once the target is deleted, or hidden by a block. */
  onRemoved?: () => void;
}

/** Delete for the member's own post or comment; Report and Block for another member's. */
export function ContentMenu(props: ContentMenuProps) {
  const { targetType, targetId, author, deleteTarget, onRemoved } = props;
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const isOwn = useAccount().id === author.id;
  const isDisabled = !useIsOnline();
  const blockAuthor = useBlockMember(author, onRemoved);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);

  function confirmDeletion() {
    void runConfirmed({
      title: t(`community.delete.${targetType}.title`),
      message: t(`community.delete.${targetType}.message`),
      confirmLabel: t('common.delete'),
      successMessage: t(`community.delete.${targetType}.done`),
      perform: () => deleteTarget().then(onRemoved),
    });
  }

  const ownActions: SheetAction[] = [
    {
      label: t(`community.delete.${targetType}.action`),
      icon: 'trash',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  const safetyActions: SheetAction[] = [
    {
      label: t(`community.report.titles.${targetType}`),
      icon: 'flag',
      onPress: () => setOpenSheet('report'),
    },
    {
      label: t('community.block.member', { name: getMemberName(author, t) }),
      icon: 'ban',
      isDestructive: true,
      onPress: blockAuthor,
    },
  ];

  return (
    <View style={styles.menu}>
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('common.moreOptions')}
        actions={(isOwn ? ownActions : safetyActions).map((action) => ({ ...action, isDisabled }))}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'report' && (
        <ReportSheet
          targetType={targetType}
          targetId={targetId}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -10 } });
