import { themeChoiceSchema } from '@field-team-tracker/core/contract';
import { saveEdit, showFailure, useMember } from '@/api';
import { Card, MetaLine, Screen, Segmented } from '@/components';
import { useTranslation } from '@/i18n';

const ICONS = { light: 'sunny-outline', dark: 'moon-outline', system: 'phone-portrait-outline' } as const;

export function ThemeScreen() {
  const { t } = useTranslation();
  const { theme } = useMember();
  return (
    <Screen title={t('more.theme.title')}>
      <Card title={t('more.theme.heading')} description={t('more.theme.explanation')}>
        <Segmented
          label={t('more.theme.title')}
          options={themeChoiceSchema.options.map((value) => ({
            value,
            label: t(`more.theme.choices.${value}`),
          }))}
          value={theme}
          onChange={(choice) =>
            void saveEdit({ kind: 'changeAccount', body: { theme: choice } }).catch(showFailure)
          }
        />
        <MetaLine icon={ICONS[theme]} text={t(`more.theme.effects.${theme}`)} />
      </Card>
    </Screen>
  );
}
