import type { Employee } from '@field-team-tracker/core/contract';
import { formatPhone } from '@field-team-tracker/core/phone';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, CallButton, Card, Row, Text } from '@/components';
import { routes } from '@/navigation/routes';
import { space } from '@/theme';
import { StatePill, stateOf } from './pairing-state';

export const EmployeeRow = memo(function EmployeeRow({ employee }: { employee: Employee }) {
  const { id, name, code, phone, active } = employee;
  return (
    <Card
      onPress={() => router.push(routes.editEmployee(id))}
      trailing={<CallButton name={name} phone={phone} />}
      contentStyle={styles.content}
    >
      <Avatar name={name} tone={active ? 'brand' : 'neutral'} />
      <View style={styles.words}>
        <Row wrap justify="space-between" style={styles.top}>
          <Text variant="title" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {stateOf(employee) !== 'paired' && <StatePill employee={employee} />}
        </Row>
        <Text variant="meta" tabular>
          {code} · {formatPhone(phone).replaceAll(' ', '\u00A0')}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  top: { rowGap: 2 },
  name: { flexShrink: 1 },
});
