import type { Live } from '@field-team-tracker/core/contract';
import { memo } from 'react';
import { useDebounce } from 'use-debounce';
import type { Freshness } from './freshness';
import { arrange, matching, type TeamView } from './roster';
import { NobodyMatches } from './team-empty';
import { TeamList } from './team-list';
import { TeamMap } from './team-map';

interface TeamPeopleProps {
  everyone: Live[];
  view: TeamView;
  freshness: Freshness;
  onChangeView: (changes: Partial<TeamView>) => void;
}

const People = memo(function People({ everyone, view, freshness, onChangeView }: TeamPeopleProps) {
  const found = matching(view.search, everyone);
  const shown = arrange(found, view);
  if (view.onMap && shown.length > 0) {
    const showList = () => onChangeView({ onMap: false });
    return <TeamMap shown={shown} view={view} stale={freshness.stale} onShowList={showList} />;
  }
  const nobody = (
    <NobodyMatches
      cause={found.length === 0 ? 'search' : 'status'}
      onClear={() => onChangeView({ search: '', status: null })}
    />
  );
  return <TeamList everyone={everyone} shown={shown} view={view} freshness={freshness} empty={nobody} />;
});

/**
 * The list or the map. It follows the view a moment later, so that a pressed chip or a typed letter
 * shows first. A transition would not do: FlashList changes its own state while rendering.
 */
export function TeamPeople(props: TeamPeopleProps) {
  const [view] = useDebounce(props.view, 0);
  return <People {...props} view={view} />;
}
