import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { FieldFrame, type FieldProps } from './field';
import { Icon } from './icon';
import type { Option } from './option-list';
import { MultiSelectSheet, SelectSheet, type MultipleChoice, type SingleChoice } from './select-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectBase<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
}

export type SelectFieldProps<Value extends string> = SelectBase<Value> & SingleChoice<Value>;
export type MultiSelectFieldProps<Value extends string> = SelectBase<Value> & MultipleChoice<Value>;

const labelOf = (options: readonly Option[], value: string | null | undefined) =>
  options.find((option) => option.value === value)?.label;

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  const shown = props.value === null ? props.noneLabel : labelOf(props.options, props.value);
  return (
    <>
      <SelectBox {...props} shown={shown} onOpen={() => setOpen(true)} />
      <SelectSheet {...props} title={props.label} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function MultiSelectField<Value extends string>(props: MultiSelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const total = props.value.length;
  const shown = total > 1 ? t('common.field.selected', { total }) : labelOf(props.options, props.value[0]);
  return (
    <>
      <SelectBox {...props} shown={shown} onOpen={() => setOpen(true)} />
      <MultiSelectSheet {...props} title={props.label} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

interface SelectBoxProps extends FieldProps {
  shown?: string;
  placeholder?: string;
  onOpen: () => void;
}

function SelectBox({ shown, placeholder, onOpen, ...field }: SelectBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = shown ?? placeholder ?? t('common.field.choose');
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={t('common.field.withValue', { label: field.label, value: text })}
        disabled={field.disabled}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        style={styles.value}
      >
        <Text variant="input" color={shown ? 'text' : 'placeholder'} numberOfLines={2} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down-outline" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
}));
