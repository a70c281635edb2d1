import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { SyncStatusRow } from '../../components/settings/SyncStatusRow';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Text } from '../../components/ui/Text';
import { APP_VERSION } from '../../config/version';
import { useGetDeletionRequestQuery } from '../../generated/api';
import { useOpenLegalDocument } from '../../hooks/auth/useOpenLegalDocument';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useAccount, useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocationPermission } from '../../hooks/villas/useLocationPermission';
import type { ScreenProps } from '../../navigation/types';
import { setLanguage, setTheme } from '../../store/preferencesSlice';

const LANGUAGES = ['system', 'en', 'pt-BR'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useAccount();
  const { language, theme } = useAppSelector((state) => state.preferences);
  const { permission, changePermission } = useLocationPermission();
  const hasDeletionRequest = Boolean(useGetDeletionRequestQuery().data?.request);
  const openLegalDocument = useOpenLegalDocument();
  const [signOut, isSigningOut] = useSignOut();

  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <SectionLabel label={t('settings.sections.account')} />
      <RowGroup>
        <ListRow
          icon="person"
          title={t('settings.profile.title')}
          subtitle={email}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          icon="key"
          tone="history"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <SyncStatusRow />
      </RowGroup>

      <SectionLabel label={t('settings.sections.app')} />
      <RowGroup>
        <ChoiceRow
          icon="language"
          tone="geography"
          title={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onSelect={(value) => dispatch(setLanguage(value))}
        />
        <ChoiceRow
          icon="contrast"
          tone="math"
          title={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onSelect={(value) => dispatch(setTheme(value))}
        />
        <ListRow
          icon="notifications"
          title={t('settings.notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>

      <SectionLabel label={t('settings.sections.privacy')} />
      <RowGroup>
        <ListRow
          icon="navigate"
          tone="science"
          title={t('settings.location.title')}
          subtitle={t('settings.location.purpose')}
          detail={permission ? t(`settings.location.${permission}`) : undefined}
          onPress={changePermission}
        />
        <ListRow
          icon="ban"
          tone="other"
          title={t('community.block.list')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="document-text"
          tone="other"
          title={t('auth.terms')}
          onPress={() => openLegalDocument('termsUrl')}
        />
        <ListRow
          icon="shield-checkmark"
          tone="other"
          title={t('auth.privacy')}
          onPress={() => openLegalDocument('privacyUrl')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.deletion.title')}
          subtitle={hasDeletionRequest ? t('settings.deletion.pendingTitle') : undefined}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </RowGroup>

      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        onPress={signOut}
        isLoading={isSigningOut}
      />
      <Text variant="metadata" color="secondaryText" isCentered>
        {t('settings.version', { version: APP_VERSION })}
      </Text>
    </ScrollScreen>
  );
}
