import type { Attention } from '@field-team-tracker/core/contract';
import { useState } from 'react';
import { useCompany, useToday } from '@/api';
import { ChipRow, EmptyState, FilterChip, List, QueryView, Screen } from '@/components';
import { useFreshness, useUpdatedLine } from '@/features/team/freshness';
import { useTranslation } from '@/i18n';
import { AttentionLine } from './attention-line';
import { countsOf, linesOf, SECTIONS, totalOf, type Counts, type Section } from './sections';
import { useAttention } from './use-attention';

/** With more than this the later sections are out of sight, and chips lead to them. */
const FITS_ON_SCREEN = 6;

export function AttentionScreen() {
  const { t } = useTranslation();
  const query = useAttention();
  const [only, setOnly] = useState<Section | null>(null);
  const counts = query.data && countsOf(query.data);
  const total = counts ? totalOf(counts) : 0;
  const hasChips = total > FITS_ON_SCREEN || only !== null;
  return (
    <Screen
      root
      variant={counts && total === 0 ? 'scroll' : 'plain'}
      title={t('common.tabs.attention')}
      subline={useUpdatedLine(query.data?.now)}
      toolbar={counts && hasChips && <SectionChips counts={counts} only={only} onChange={setOnly} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} padded>
        {(attention) =>
          total > 0 ? (
            <AttentionList key={only} attention={attention} sections={only ? [only] : SECTIONS} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('attention.allClear.title')}
              message={t('attention.allClear.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function AttentionList({ attention, sections }: { attention: Attention; sections: readonly Section[] }) {
  const context = {
    freshness: useFreshness(attention.now),
    today: useToday(),
    dayStart: useCompany().dayStart,
  };
  return (
    <List
      data={linesOf(attention, sections)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <AttentionLine line={item} context={context} />}
    />
  );
}

interface SectionChipsProps {
  counts: Counts;
  only: Section | null;
  onChange: (only: Section | null) => void;
}

function SectionChips({ counts, only, onChange }: SectionChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        label={t('common.all')}
        count={totalOf(counts)}
        selected={only === null}
        onPress={() => onChange(null)}
      />
      {SECTIONS.map((section) => (
        <FilterChip
          key={section}
          label={t(`attention.sections.${section}.chip`)}
          count={counts[section]}
          selected={only === section}
          onPress={() => onChange(only === section ? null : section)}
        />
      ))}
    </ChipRow>
  );
}
