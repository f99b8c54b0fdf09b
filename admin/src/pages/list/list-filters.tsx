import { Group, Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH, type ListQuery } from '@tonelle/engine/admin/api';
import {
  FACE_SHAPE_LABELS,
  LOOK_CATEGORY_LABELS,
  PERIOD_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKILL_LEVEL_LABELS,
  SKIN_TYPE_LABELS,
  UNDERTONE_LABELS,
} from '@tonelle/engine/schemas/labels';
import { useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useArchetypeLabels } from '../../api/content';
import { toOptions } from '../../format';
import type { FilterName, Section } from '../../sections';
import classes from './list.module.css';
import type { SetListParameter } from './use-list-query';

const SEARCH_DELAY_MS = 200;

interface ListFiltersProps {
  section: Section;
  query: ListQuery;
  onChange: SetListParameter;
}

function SearchField({ section, query, onChange }: ListFiltersProps): ReactNode {
  // The URL updates after a debounce, so the focused field shows local state.
  const [typedText, setTypedText] = useState<string | null>(null);
  const submitSearch = useDebouncedCallback((text: string) => onChange('search', text), SEARCH_DELAY_MS);
  const label = `Search ${section.noun}s`;
  return (
    <TextInput
      type="search"
      className={classes.search}
      aria-label={label}
      placeholder={label}
      radius="xl"
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<IoSearchOutline size={19} aria-hidden />}
      value={typedText ?? query.search ?? ''}
      onChange={({ target }) => {
        setTypedText(target.value);
        submitSearch(target.value);
      }}
      onBlur={() => {
        submitSearch.flush();
        setTypedText(null);
      }}
    />
  );
}

export function ListFilters({ section, query, onChange }: ListFiltersProps): ReactNode {
  const filters: Record<FilterName | 'status', { label: string; labels: Record<string, string> }> = {
    status: { label: 'Status', labels: { published: 'Published', draft: 'Drafts' } },
    category: {
      label: 'Category',
      labels: section.kind === 'looks' ? LOOK_CATEGORY_LABELS : PRODUCT_CATEGORY_LABELS,
    },
    level: { label: 'Level', labels: SKILL_LEVEL_LABELS },
    period: { label: 'Time of day', labels: PERIOD_LABELS },
    archetypeId: { label: 'Archetype', labels: useArchetypeLabels() },
    faceShape: { label: 'Face shape', labels: FACE_SHAPE_LABELS },
    skinType: { label: 'Skin type', labels: SKIN_TYPE_LABELS },
    undertone: { label: 'Undertone', labels: UNDERTONE_LABELS },
    antiAging: {
      label: 'Anti-aging',
      labels: { yes: 'Anti-aging', no: 'All ages', unanswered: 'Unanswered' },
    },
  };

  return (
    <Group gap="xs" role="search">
      <SearchField section={section} query={query} onChange={onChange} />
      {['status' as const, ...section.filterNames].map((name) => (
        <Select
          key={name}
          classNames={{ root: classes.filter, input: classes.filterInput }}
          radius="xl"
          aria-label={filters[name].label}
          placeholder={filters[name].label}
          data={toOptions(filters[name].labels)}
          value={query[name] ?? null}
          onChange={(value) => onChange(name, value)}
          clearable
          comboboxProps={{ width: 200, position: 'bottom-start' }}
        />
      ))}
    </Group>
  );
}
