import { tagSchema, type Tag } from '@field-team-tracker/core/contract';
import { StatusPill, type Option } from '@/components';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

const TONES: Record<Tag, Tone> = { lead: 'info', active: 'success', inactive: 'neutral', lost: 'danger' };

export const tagOptions = (): Option<Tag>[] =>
  tagSchema.options.map((value) => ({ value, label: t(`customers.tags.${value}`) }));

export const TagPill = ({ tag }: { tag: Tag }) => (
  <StatusPill label={t(`customers.tags.${tag}`)} tone={TONES[tag]} />
);
