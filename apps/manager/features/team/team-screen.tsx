import { useState } from 'react';
import { reads, useRead } from '@/api';
import { QueryView, Screen, type HeaderAction } from '@/components';
import { useTranslation } from '@/i18n';
import { canShowMap } from '@/platform/map';
import { POLL_MS, useFreshness, useUpdatedLine } from './freshness';
import { agedTo, arrange, countByStatus, matching, type TeamView } from './roster';
import { NobodyMatches, NoEmployees } from './team-empty';
import { TeamList } from './team-list';
import { TeamMap } from './team-map';
import { TeamToolbar } from './team-toolbar';

export function TeamScreen() {
  const { t } = useTranslation();
  const query = useRead(reads.live(), { pollMs: POLL_MS });
  const team = query.data;
  const freshness = useFreshness(team?.now);
  const [view, setView] = useState<TeamView>({ search: '', status: null, order: 'attention' });
  const [onMap, setOnMap] = useState(false);
  const changeView = (changes: Partial<TeamView>) => setView((before) => ({ ...before, ...changes }));

  const everyone = team && !freshness.stale ? agedTo(freshness.now, team) : (team?.items ?? []);
  const found = matching(view.search, everyone);
  const shown = arrange(found, view);

  const hasPeople = everyone.length > 0;
  const viewSwitch: HeaderAction = {
    icon: onMap ? 'list-outline' : 'map-outline',
    label: t(onMap ? 'team.showList' : 'team.showMap'),
    onPress: () => setOnMap(!onMap),
  };
  const toolbar = (
    <TeamToolbar view={view} counts={countByStatus(found)} sortable={!onMap} onChange={changeView} />
  );

  function renderPeople() {
    if (!hasPeople) return <NoEmployees />;
    if (onMap && shown.length > 0)
      return <TeamMap shown={shown} view={view} stale={freshness.stale} onShowList={viewSwitch.onPress} />;
    const nobody = (
      <NobodyMatches
        cause={found.length === 0 ? 'search' : 'status'}
        onClear={() => changeView({ search: '', status: null })}
      />
    );
    return <TeamList everyone={everyone} shown={shown} view={view} freshness={freshness} empty={nobody} />;
  }

  return (
    <Screen
      root
      variant="plain"
      title={t('common.tabs.team')}
      subline={useUpdatedLine(team?.now)}
      actions={hasPeople && canShowMap() ? [viewSwitch] : []}
      toolbar={hasPeople && toolbar}
      onRefresh={query.refetch}
    >
      <QueryView query={query} padded>
        {renderPeople}
      </QueryView>
    </Screen>
  );
}
