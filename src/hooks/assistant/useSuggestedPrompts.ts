import { useTranslation } from 'react-i18next';
import type { AssistantMode } from '../../generated/api';
import { selectActiveChildren } from '../../store/entitySelectors';
import { useAppSelector } from '../useStore';

const PROMPT_NAMES = ['first', 'second', 'third'] as const;

export function useSuggestedPrompts(mode: AssistantMode): string[] {
  const { t } = useTranslation();
  const children = useAppSelector(selectActiveChildren);
  return PROMPT_NAMES.map((promptName, index) =>
    t(`assistant.${mode}.prompts.${promptName}`, {
      name: children[index % children.length]?.name ?? t('assistant.anyChild'),
    }),
  );
}
