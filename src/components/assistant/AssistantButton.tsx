import { useTranslation } from 'react-i18next';
import { useOpenAssistant } from '../../hooks/assistant/useOpenAssistant';
import { IconButton } from '../ui/IconButton';

export function AssistantButton() {
  const { t } = useTranslation();
  const openAssistant = useOpenAssistant();
  return <IconButton icon="sparkles-outline" label={t('assistant.open')} onPress={openAssistant} />;
}
