/** Draws marked's tokens with the design system, so lessons follow its fonts, themes and roles. */
import { createContext, Fragment, useMemo, type ReactNode } from 'react';
import { Text as InlineText, Linking, ScrollView, useWindowDimensions, View } from 'react-native';
import { MarkedLexer, type Token, type Tokens } from 'react-native-marked';
import { radii, spacing } from '../../config/layout';
import { fontFamilies } from '../../config/typography';
import type { LessonContent } from '../../generated/api';
import { useOpenAttachment } from '../../hooks/library/useOpenAttachment';
import { useAction } from '../../hooks/useAction';
import { useRequiredContext } from '../../hooks/useRuntime';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Divider, RowGroup } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { Text, type TextProps } from '../ui/Text';
import { LessonImage } from './LessonImage';

/** A table with narrower columns scrolls sideways instead. */
const MIN_COLUMN_WIDTH = 92;
const WEB_ADDRESS = /^(https?|mailto):/i;
const LINE_BREAK_TAG = /^<br\s*\/?>$/i;

const LessonContext = createContext<LessonContent | null>(null);

export function LessonMarkdown({ content }: { content: LessonContent }) {
  const tokens = useMemo(() => MarkedLexer(content.markdown, { gfm: true }), [content.markdown]);
  return (
    <LessonContext value={content}>
      <Blocks tokens={tokens} />
    </LessonContext>
  );
}

function getChildTokens(token: Token): Token[] {
  return ('tokens' in token && token.tokens) || [];
}

function findImages(tokens: Token[]): Token[] {
  return tokens.flatMap((token) =>
    token.type === 'image' ? [token] : findImages(getChildTokens(token)),
  );
}

function hasText(token: Token): boolean {
  if (token.type === 'image') return false;
  const childTokens = getChildTokens(token);
  return childTokens.length > 0 ? childTokens.some(hasText) : token.raw.trim() !== '';
}

function Blocks({ tokens }: { tokens: Token[] }) {
  return tokens.map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: Token }): ReactNode {
  const styles = useStyles();
  const tokens = getChildTokens(token);
  switch (token.type) {
    case 'heading':
      return (
        <Paragraph
          tokens={tokens}
          role="heading"
          variant={token.depth <= 2 ? 'heading' : 'stackTitle'}
          style={styles.heading}
        />
      );
    case 'paragraph':
    case 'text':
      return <Paragraph tokens={tokens} />;
    case 'blockquote':
      return (
        <Column style={styles.quote}>
          <Blocks tokens={tokens} />
        </Column>
      );
    case 'list':
      return <ListBlock list={token as Tokens.List} />;
    case 'table':
      return <TableBlock table={token as Tokens.Table} />;
    case 'code':
      return (
        <Card>
          <Text>{token.text}</Text>
        </Card>
      );
    case 'hr':
      return <Divider />;
    default:
      return null;
  }
}

/** A text view cannot hold an image, so a paragraph's images follow its text. */
function Paragraph({ tokens, ...textProps }: { tokens: Token[] } & TextProps) {
  const { item, files } = useRequiredContext(LessonContext, 'LessonContext');
  const imageFiles = findImages(tokens).flatMap((image) =>
    files.filter(({ kind, reference }) => kind === 'image' && reference === Object(image).href),
  );
  return (
    <>
      {tokens.some(hasText) && (
        <Text selectable variant="reading" {...textProps}>
          <Inlines tokens={tokens} />
        </Text>
      )}
      {imageFiles.map((file, index) => (
        <LessonImage key={index} itemId={item.id} file={file} />
      ))}
    </>
  );
}

function Inlines({ tokens }: { tokens: Token[] }): ReactNode {
  const styles = useStyles();
  return tokens.map((token, index) => {
    const children = <Inlines tokens={getChildTokens(token)} />;
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return (
          <InlineText key={index} style={styles[token.type as 'strong' | 'em' | 'del']}>
            {children}
          </InlineText>
        );
      case 'link':
        return (
          <Link key={index} href={token.href}>
            {children}
          </Link>
        );
      case 'br':
        return '\n';
      case 'html':
        return LINE_BREAK_TAG.test(token.raw) ? '\n' : null;
      case 'image':
        return null;
      default:
        return (
          <Fragment key={index}>{String(Object(token).text).replace(/\s*\n\s*/g, ' ')}</Fragment>
        );
    }
  });
}

function Link({ href, children }: { href: string; children: ReactNode }) {
  const styles = useStyles();
  const { item, files } = useRequiredContext(LessonContext, 'LessonContext');
  const [openAttachment] = useOpenAttachment(item.id);
  const [openAddress] = useAction(() => Linking.openURL(href));
  const file = files.find(({ reference }) => reference === href);
  if (!file && !WEB_ADDRESS.test(href)) return children;
  return (
    <InlineText
      role="link"
      style={styles.link}
      onPress={() => (file ? openAttachment(file) : openAddress())}
    >
      {children}
    </InlineText>
  );
}

function ListBlock({ list }: { list: Tokens.List }) {
  const styles = useStyles();
  return (
    <Column gap={6}>
      {list.items.map((listItem, index) => (
        <Row key={index} align="flex-start">
          <Text variant="reading" weight="semibold" color="primary" style={styles.marker}>
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Column fills gap={6}>
            <Blocks tokens={listItem.tokens} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function TableBlock({ table }: { table: Tokens.Table }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = table.header.length * MIN_COLUMN_WIDTH * fontScale;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.tableScroller}
      contentContainerStyle={styles.tableContent}
    >
      <View style={[styles.tableContent, { width }]}>
        <RowGroup>
          {[table.header, ...table.rows].map((cells, rowIndex) => (
            <Row key={rowIndex} align="flex-start" style={styles.tableRow}>
              {cells.map(({ tokens, header }, columnIndex) => (
                <View key={columnIndex} style={styles.tableCell}>
                  <Paragraph
                    tokens={tokens}
                    variant="control"
                    weight={header ? 'semibold' : 'regular'}
                  />
                </View>
              ))}
            </Row>
          ))}
        </RowGroup>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { marginTop: 4 },
  strong: { fontFamily: fontFamilies.semibold },
  // Lexend has no italic.
  em: { fontFamily: fontFamilies.medium, color: colors.secondaryText },
  del: { textDecorationLine: 'line-through' },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  marker: { minWidth: 20, flexShrink: 0 },
  quote: {
    padding: spacing.cardPadding,
    borderRadius: radii.field,
    backgroundColor: colors.tones.primary.tint,
  },
  tableScroller: { flexGrow: 0 },
  tableContent: { flexGrow: 1 },
  tableRow: { paddingVertical: 10 },
  tableCell: { flex: 1 },
}));
