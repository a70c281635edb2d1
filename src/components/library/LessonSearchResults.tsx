import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import { filterByTitle, type LibraryModule } from '../../domain/library/catalog';
import { buildExcerpt, cleanLine, foldText } from '../../domain/text';
import { useSearchLibraryQuery, type LibraryMatch } from '../../generated/api';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useStore';
import { SubjectTag } from '../subjects';
import { Card } from '../ui/Card';
import { ErrorState, NoMatchState } from '../ui/EmptyState';
import { HighlightedText } from '../ui/HighlightedText';
import { List } from '../ui/List';
import { SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface LessonSearchResultsProps {
  query: string;
  modules: LibraryModule[];
  onClear: () => void;
}

/** The server searches the lessons' text. Without it, the phone searches their titles. */
export function LessonSearchResults({ modules, onClear, ...props }: LessonSearchResultsProps) {
  const isOnline = useIsOnline();
  const query = useDebouncedValue(cleanLine(props.query));
  const search = useSearchLibraryQuery({ query }, { skip: !isOnline });
  const matches =
    isOnline && !search.isError
      ? search.data?.items
      : filterByTitle(modules, query).map((item) => ({ item, excerpt: '' }));

  function renderEmpty() {
    if (search.isFetching || !matches) return <SkeletonList />;
    if (search.isError) return <ErrorState error={search.error} onRetry={search.refetch} />;
    return <NoMatchState query={query} onClear={onClear} />;
  }

  return (
    <List
      items={matches ?? []}
      getKey={(match) => match.item.id}
      renderItem={(match) => <MatchCard match={match} foldedQuery={foldText(query)} />}
      extraData={query}
      empty={renderEmpty()}
      bottomPadding={spacing.smallGap}
    />
  );
}

function MatchCard(props: { match: LibraryMatch; foldedQuery: string }) {
  const { match, foldedQuery } = props;
  const { item, excerpt } = match;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('LibraryLesson', { libraryItemId: item.id })}>
      <Row wraps>
        <SubjectTag subject={item.subject} />
        <Text variant="metadata" color="secondaryText" numberOfLines={1}>
          {t(`stages.${item.stage}`)} · {item.module}
        </Text>
      </Row>
      <Column gap={2}>
        <HighlightedText variant="cardTitle" text={item.lessonTitle} foldedQuery={foldedQuery} />
        {excerpt !== '' && (
          <HighlightedText
            variant="metadata"
            color="secondaryText"
            numberOfLines={2}
            text={buildExcerpt(excerpt, foldedQuery)}
            foldedQuery={foldedQuery}
          />
        )}
      </Column>
    </Card>
  );
}
