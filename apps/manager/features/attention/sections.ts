import type { Attention } from '@field-team-tracker/core/contract';

export const SECTIONS = ['offline', 'notStarted', 'followUps'] as const;
export type Section = (typeof SECTIONS)[number];
export type Counts = Record<Section, number>;

export const SECTION_TONES = { offline: 'danger', notStarted: 'warning', followUps: 'brand' } as const;

/** A person or a customer to call. */
export type Concern = { [Kind in Section]: { kind: Kind; item: Attention[Kind][number] } }[Section];

export type Line = { key: string } & (
  Concern | { kind: 'title'; section: Section; count: number } | { kind: 'unlisted'; count: number }
);

export const countsOf = ({ offline, notStarted, followUpCount }: Attention): Counts => ({
  offline: offline.length,
  notStarted: notStarted.length,
  followUps: followUpCount,
});

export const totalOf = (counts: Counts) => counts.offline + counts.notStarted + counts.followUps;

function linesUnder(kind: Section, attention: Attention): Line[] {
  switch (kind) {
    case 'offline':
      return attention.offline.map((item) => ({ kind, item, key: `${kind} ${item.employeeId}` }));
    case 'notStarted':
      return attention.notStarted.map((item) => ({ kind, item, key: `${kind} ${item.employeeId}` }));
    case 'followUps': {
      const listed = attention.followUps.map((item) => ({ kind, item, key: item.customerId }));
      const count = attention.followUpCount - listed.length;
      return count > 0 ? [...listed, { kind: 'unlisted', key: 'unlisted', count }] : listed;
    }
  }
}

/** The sections as one flat list, so that only what is in sight is drawn. */
export function linesOf(attention: Attention, sections: readonly Section[]): Line[] {
  const counts = countsOf(attention);
  return sections.flatMap((section): Line[] => [
    { kind: 'title', key: section, section, count: counts[section] },
    ...linesUnder(section, attention),
  ]);
}
