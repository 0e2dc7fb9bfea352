import type { Live } from '@field-team-tracker/core/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useCompany } from '@/api';
import { List } from '@/components';
import { useIsNarrow } from '@/components/use-is-narrow';
import { summaryOf } from './describe-person';
import type { Freshness } from './freshness';
import { PersonCard } from './person-card';
import { inHeldOrder, type TeamView } from './roster';

interface TeamListProps {
  everyone: Live[];
  shown: Live[];
  view: TeamView;
  freshness: Freshness;
  empty: ReactElement;
}

const AT_TOP = 20;
/** Every drawn row is drawn again when a filter changes, so few are kept out of sight. */
const DRAW_DISTANCE = 120;

const idOf = (person: Live) => person.employeeId;

export function TeamList({ everyone, shown, view, freshness, empty }: TeamListProps) {
  const { dayStart } = useCompany();
  const narrow = useIsNarrow();
  const list = useRef<FlashListRef<Live>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  // Away from the top, rows keep their places: one that a poll sorted in above would shift all in sight.
  const [held, setHeld] = useState<{ view: TeamView; ids: Set<string> } | null>(null);
  const heldIds = held?.view === view ? held.ids : null;
  function holdWhileScrolled(offset: number) {
    if (offset <= AT_TOP) setHeld(null);
    else if (!heldIds) setHeld({ view, ids: new Set(shown.map(idOf)) });
  }

  return (
    <List
      ref={list}
      testID="team-list"
      data={heldIds ? inHeldOrder(heldIds, everyone, shown) : shown}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={idOf}
      onScroll={({ nativeEvent }) => holdWhileScrolled(nativeEvent.contentOffset.y)}
      empty={empty}
      renderItem={({ item }) => (
        <PersonCard
          person={item}
          summary={summaryOf(item, freshness, dayStart)}
          stale={freshness.stale}
          narrow={narrow}
        />
      )}
    />
  );
}
