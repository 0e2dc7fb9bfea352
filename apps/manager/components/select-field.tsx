import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { FieldFrame, type FieldProps } from './field';
import { Icon } from './icon';
import type { Option } from './option-list';
import { SelectSheet, type SingleChoice } from './select-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps, SingleChoice<Value> {
  options: readonly Option<Value>[];
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, options, value, noneLabel, disabled } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = value === null ? noneLabel : options.find((option) => option.value === value)?.label;
  const text = shown ?? t('common.field.choose');
  return (
    <>
      <FieldFrame {...props}>
        <Touchable
          aria-label={t('common.field.withValue', { label, value: text })}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={styles.value}
        >
          <Text variant="input" color={shown ? 'text' : 'placeholder'} numberOfLines={2} style={styles.text}>
            {text}
          </Text>
          <Icon name="chevron-down-outline" />
        </Touchable>
      </FieldFrame>
      <SelectSheet {...props} title={label} visible={open} onClose={() => setOpen(false)} />
    </>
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
