import { useTranslation } from 'react-i18next';
import { useOpenAssistant } from '../../hooks/assistant/useOpenAssistant';
import { ListRow } from '../ui/ListRow';

export function AssistantRow() {
  const { t } = useTranslation();
  const openAssistant = useOpenAssistant();
  return (
    <ListRow icon="sparkles" tone="math" title={t('assistant.title')} onPress={openAssistant} />
  );
}
