import { foldText } from '@field-team-tracker/core/text';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { SearchBox } from './search-box';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  chosen: readonly (Value | null)[];
  multiple?: boolean;
  onPick: (value: Value) => void;
}

/** A long list is searchable and virtualised, and needs a tall sheet. */
export const isLongList = (options: readonly Option[]) => options.length > 8;

export function OptionList<Value extends string>({
  options,
  chosen,
  multiple,
  onPick,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  // Fixed on opening: what was chosen leads a long list, and ticking a row never moves it.
  const [chosenAtOpening] = useState(() => new Set(chosen));
  const indexed = useMemo(
    () =>
      options
        .map((option) => ({ option, text: foldText(`${option.label} ${option.detail ?? ''}`) }))
        .sort(
          (a, b) => Number(chosenAtOpening.has(b.option.value)) - Number(chosenAtOpening.has(a.option.value)),
        ),
    [options, chosenAtOpening],
  );

  const renderOption = ({ value, label, detail }: Option<Value>) => {
    const checked = chosen.includes(value);
    const [on, off] = multiple
      ? (['checkbox', 'square-outline'] as const)
      : (['radio-button-on', 'radio-button-off'] as const);
    return (
      <Touchable
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={checked}
        onPress={() => onPick(value)}
        style={styles.option}
      >
        <View style={styles.words}>
          <Text variant={checked ? 'title' : 'input'} color={checked ? 'brand' : 'text'}>
            {label}
          </Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
        </View>
        <Icon name={checked ? on : off} size={22} color={checked ? 'brand' : 'inputBorder'} />
      </Touchable>
    );
  };

  if (!isLongList(options)) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {options.length === 0 && <EmptyState icon="list-outline" title={t('common.field.noOptions')} />}
        {options.map((option) => (
          <View key={option.value}>{renderOption(option)}</View>
        ))}
      </ScrollView>
    );
  }

  const words = foldText(search).split(/\s+/);
  return (
    <>
      <SearchBox value={search} onChangeText={setSearch} placeholder={t('common.search')} />
      <FlashList
        key={search}
        data={indexed.filter(({ text }) => words.every((word) => text.includes(word)))}
        keyExtractor={({ option }) => option.value}
        renderItem={({ item }) => renderOption(item.option)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('common.field.noMatches')}
            message={t('common.field.noMatchesHint')}
          />
        }
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1 },
}));
