import { useTranslation } from '@/i18n';
import { Button } from './button';
import { isLongList, OptionList, type Option } from './option-list';
import { Sheet } from './sheet';

interface SheetBase<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  onClose: () => void;
}

export interface SingleChoice<Value extends string> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Offers a button, with this label, that chooses nothing: "Anyone", "Unassigned". */
  noneLabel?: string;
}

interface MultipleChoice<Value extends string> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function SelectSheet<Value extends string>(props: SheetBase<Value> & SingleChoice<Value>) {
  const { visible, title, options, onClose, value, onChange, noneLabel } = props;
  const choose = (next: Value | null) => {
    onClose();
    onChange(next);
  };
  return (
    <Sheet
      {...{ visible, title, onClose }}
      tall={isLongList(options)}
      footer={noneLabel ? <Button label={noneLabel} variant="outline" onPress={() => choose(null)} /> : null}
    >
      <OptionList options={options} chosen={[value]} onPick={choose} />
    </Sheet>
  );
}

export function MultiSelectSheet<Value extends string>(props: SheetBase<Value> & MultipleChoice<Value>) {
  const { visible, title, options, onClose, value, onChange } = props;
  const { t } = useTranslation();
  const toggle = (picked: Value) =>
    onChange(value.includes(picked) ? value.filter((other) => other !== picked) : [...value, picked]);
  return (
    <Sheet
      {...{ visible, title, onClose }}
      tall={isLongList(options)}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            label={t('common.clear')}
            variant="link"
            disabled={value.length === 0}
            onPress={() => onChange([])}
          />
        </>
      }
    >
      <OptionList multiple options={options} chosen={value} onPick={toggle} />
    </Sheet>
  );
}
