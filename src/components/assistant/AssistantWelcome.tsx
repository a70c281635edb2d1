import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { spacing } from '../../config/layout';
import type { AssistantMode } from '../../generated/api';
import { useSuggestedPrompts } from '../../hooks/assistant/useSuggestedPrompts';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { ListRow, RowGroup } from '../ui/ListRow';

interface AssistantWelcomeProps {
  mode: AssistantMode;
  onChoosePrompt: (prompt: string) => void;
}

export function AssistantWelcome({ mode, onChoosePrompt }: AssistantWelcomeProps) {
  const { t } = useTranslation();
  const prompts = useSuggestedPrompts(mode);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<AssistantIllustration />}
        title={t(`assistant.${mode}.welcomeTitle`)}
        message={t(`assistant.${mode}.welcomeMessage`)}
      >
        <RowGroup>
          {prompts.map((prompt) => (
            <ListRow key={prompt} title={prompt} onPress={() => onChoosePrompt(prompt)} />
          ))}
        </RowGroup>
      </EmptyState>
    </ScrollView>
  );
}

function AssistantIllustration() {
  return (
    <Illustration>
      <Path d="M62 30h76a16 16 0 0 1 16 16v42a16 16 0 0 1-16 16H88l-24 18v-18h-2a16 16 0 0 1-16-16V46a16 16 0 0 1 16-16z" />
      <Path
        d="M100 42c2 11 15 17 15 31a15 15 0 0 1-30 0c0-6 3-10 6-13 0 3 1 6 4 7-1-9 0-18 5-25z"
        fill={brandColors.accent}
      />
    </Illustration>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, marginBottom: -spacing.gutter } });
