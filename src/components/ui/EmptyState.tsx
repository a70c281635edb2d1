import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { classifyFailure } from '../../api/failures';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeError } from '../../i18n';
import { Button } from './Button';
import { CloudIllustration, SearchIllustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that fill the screen. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  // At large text the drawing would push the action off the screen.
  const showsIllustration = !useIsLargeText();
  return (
    <Column justify="center" gap={20} style={styles.container}>
      <Column align="center" gap={10}>
        {showsIllustration && illustration}
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {children && <Column>{children}</Column>}
    </Column>
  );
}

/** For a load that failed with no data to show. A 404 becomes `NotFoundState`. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (classifyFailure(error).status === 404) return <NotFoundState />;
  return (
    <EmptyState
      illustration={<CloudIllustration />}
      title={t('common.loadFailed')}
      message={describeError(error)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}

export function NoMatchState({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();
  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title={
        trimmedQuery
          ? t('common.noMatch.queryTitle', { query: trimmedQuery })
          : t('common.noMatch.title')
      }
      message={t('common.noMatch.message')}
    >
      <Button variant="secondary" label={t('common.noMatch.clear')} onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 48 },
});
