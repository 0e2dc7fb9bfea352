import { useCallback, useMemo, useState } from 'react';
import { reads, useRead } from '@/api';
import { QueryView, Screen, type HeaderAction } from '@/components';
import { useTranslation } from '@/i18n';
import { canShowMap } from '@/platform/map';
import { POLL_MS, useFreshness, useUpdatedLine } from './freshness';
import { agedTo, countByStatus, matching, type TeamView } from './roster';
import { NoEmployees } from './team-empty';
import { TeamPeople } from './team-people';
import { TeamToolbar } from './team-toolbar';

export function TeamScreen() {
  const { t } = useTranslation();
  const query = useRead(reads.live(), { pollMs: POLL_MS });
  const team = query.data;
  const freshness = useFreshness(team?.now);
  const everyone = useMemo(
    () => (team && !freshness.stale ? agedTo(freshness.now, team) : (team?.items ?? [])),
    [team, freshness],
  );
  const hasPeople = everyone.length > 0;

  const [view, setView] = useState<TeamView>({ search: '', status: null, order: 'attention', onMap: false });
  const changeView = useCallback(
    (changes: Partial<TeamView>) => setView((before) => ({ ...before, ...changes })),
    [],
  );
  const counts = countByStatus(matching(view.search, everyone));
  const mapSwitch: HeaderAction = {
    icon: view.onMap ? 'list-outline' : 'map-outline',
    label: t(view.onMap ? 'team.showList' : 'team.showMap'),
    onPress: () => changeView({ onMap: !view.onMap }),
  };

  return (
    <Screen
      root
      variant="plain"
      title={t('common.tabs.team')}
      subline={useUpdatedLine(team?.now)}
      actions={hasPeople && canShowMap() ? [mapSwitch] : []}
      toolbar={hasPeople && <TeamToolbar view={view} counts={counts} onChange={changeView} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} padded>
        {() =>
          hasPeople ? (
            <TeamPeople everyone={everyone} view={view} freshness={freshness} onChangeView={changeView} />
          ) : (
            <NoEmployees />
          )
        }
      </QueryView>
    </Screen>
  );
}
