import { useTranslation } from 'react-i18next';
import { useOpenAssistant } from '../../hooks/assistant/useOpenAssistant';
import { Button } from '../ui/Button';

export function StartDraftButton() {
  const { t } = useTranslation();
  const openAssistant = useOpenAssistant();
  return (
    <Button
      variant="secondary"
      icon="sparkles"
      label={t('assistant.draftWithAssistant')}
      onPress={() => openAssistant('record')}
    />
  );
}
