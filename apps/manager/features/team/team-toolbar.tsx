import type { Status } from '@field-team-tracker/core/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow, FilterChip, IconButton, Row, SearchBox, SelectSheet } from '@/components';
import { useTranslation } from '@/i18n';
import type { Order, TeamView } from './roster';

interface TeamToolbarProps {
  view: TeamView;
  counts: Record<Status, number>;
  onChange: (changes: Partial<TeamView>) => void;
}

const STATUSES: Status[] = ['offline', 'moving', 'stationary', 'not_started', 'ended'];
const ORDERS: Order[] = ['attention', 'name'];

export function TeamToolbar({ view, counts, onChange }: TeamToolbarProps) {
  const { t } = useTranslation();
  const [choosingOrder, setChoosingOrder] = useState(false);
  return (
    <>
      <Row gap={4}>
        <SearchBox
          value={view.search}
          onChangeText={(search) => onChange({ search })}
          placeholder={t('team.search')}
          style={styles.search}
        />
        {!view.onMap && (
          <IconButton
            icon="swap-vertical-outline"
            variant="tinted"
            label={t('common.field.withValue', {
              label: t('team.order.title'),
              value: t(`team.order.${view.order}`),
            })}
            onPress={() => setChoosingOrder(true)}
          />
        )}
      </Row>
      <ChipRow>
        <FilterChip
          label={t('common.all')}
          count={STATUSES.reduce((total, status) => total + counts[status], 0)}
          selected={view.status === null}
          onPress={() => onChange({ status: null })}
        />
        {STATUSES.map((status) => (
          <FilterChip
            key={status}
            label={t(`team.filters.${status}`)}
            count={counts[status]}
            selected={view.status === status}
            onPress={() => onChange({ status: view.status === status ? null : status })}
          />
        ))}
      </ChipRow>
      <SelectSheet
        visible={choosingOrder}
        title={t('team.order.title')}
        options={ORDERS.map((value) => ({
          value,
          label: t(`team.order.${value}`),
          detail: t(`team.order.${value}Detail`),
        }))}
        value={view.order}
        onChange={(order) => order && onChange({ order })}
        onClose={() => setChoosingOrder(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
