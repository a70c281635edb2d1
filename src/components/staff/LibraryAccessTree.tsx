import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupModules, listStages, type LibraryModule } from '../../domain/library/catalog';
import { getSelectionState, toggleSelection } from '../../domain/staff/selection';
import type { LibraryItem, Stage } from '../../generated/api';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';

const CHECKBOX_ICONS = {
  true: 'checkbox',
  false: 'square-outline',
  mixed: 'remove-circle',
} as const;

interface Selection {
  selectedIds: Set<string>;
  onChange: (selectedIds: Set<string>) => void;
}

/** Every lesson, with a checkbox for each stage, module and lesson. */
export function LibraryAccessTree({ items, ...selection }: Selection & { items: LibraryItem[] }) {
  const { t } = useTranslation();
  const rows = useMemo(() => {
    const modules = groupModules(items);
    return listStages(modules).flatMap((stage): (Stage | LibraryModule)[] => [
      stage,
      ...modules.filter((module) => module.stage === stage),
    ]);
  }, [items]);

  return (
    <List
      items={rows}
      bottomPadding={0}
      getKey={(row) => (typeof row === 'string' ? row : row.key)}
      getItemType={(row) => typeof row}
      renderItem={(row) =>
        typeof row === 'string' ? (
          <CheckRow
            title={t('staff.library.wholeStage', { stage: t(`stages.${row}`) })}
            lessons={items.filter((item) => item.stage === row)}
            {...selection}
          />
        ) : (
          <ModuleRows key={row.key} module={row} {...selection} />
        )
      }
    />
  );
}

function ModuleRows({ module, ...selection }: Selection & { module: LibraryModule }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, subject, lessons } = module;
  const count = lessons.filter(({ id }) => selection.selectedIds.has(id)).length;
  const subtitle = `${t(`subjects.${subject}`)} · ${t('staff.library.granted', { granted: count, total: lessons.length })}`;
  return (
    <RowGroup>
      <Row>
        <Column fills>
          <CheckRow title={name} subtitle={subtitle} lessons={lessons} {...selection} />
        </Column>
        <IconButton
          isPlain
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('staff.library.lessonsOf', { name })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded &&
        lessons.map((lesson) => (
          <Column key={lesson.id} style={{ paddingLeft: 24 }}>
            <CheckRow title={lesson.lessonTitle} lessons={[lesson]} {...selection} />
          </Column>
        ))}
    </RowGroup>
  );
}

function CheckRow(props: Selection & { title: string; subtitle?: string; lessons: LibraryItem[] }) {
  const { title, subtitle, lessons, selectedIds, onChange } = props;
  const ids = lessons.map(({ id }) => id);
  const state = getSelectionState(ids, selectedIds);
  return (
    <ListRow
      role="checkbox"
      aria-checked={state}
      title={title}
      subtitle={subtitle}
      leading={
        <Icon
          name={CHECKBOX_ICONS[`${state}`]}
          size={24}
          color={state ? 'primary' : 'secondaryText'}
        />
      }
      hasChevron={false}
      onPress={() => onChange(toggleSelection(ids, selectedIds))}
    />
  );
}
