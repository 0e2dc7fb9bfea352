import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadResult } from '@/api';
import { QueryView } from '@/components';

interface ReportViewProps<Data> {
  query: ReadResult<Data>;
  children: (data: Data) => ReactNode;
}

/** While new filters load, the old answer stays in place but dimmed, so that it cannot pass for theirs. */
export function ReportView<Data>({ query, children }: ReportViewProps<Data>) {
  const waiting = query.isPlaceholderData && query.data !== undefined;
  return (
    <View aria-busy={waiting} style={[styles.fill, waiting && styles.dimmed]}>
      <QueryView query={query} padded>
        {children}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, dimmed: { opacity: 0.4 } });
