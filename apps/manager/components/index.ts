export { Avatar } from './avatar';
export { Button } from './button';
export { Card } from './card';
export { confirm, dialogGone } from './confirm';
export { ConfirmDialog } from './confirm-dialog';
export { CountBadge } from './count-badge';
export { DateButton, DateField, TimeField } from './date-field';
export { EmptyState, ErrorState } from './empty-state';
export { ChipRow, FilterChip } from './filter-chip';
export {
  FormDateField,
  FormMultiSelectField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
} from './form-fields';
export { Icon, type IconName } from './icon';
export { CallButton, IconButton } from './icon-button';
export { IdentityCard } from './identity-card';
export { InfoStrip, MetaLine } from './info-strip';
export { List } from './list';
export { MenuGroup, MenuRow } from './menu';
export type { Option } from './option-list';
export { QueryView } from './query-view';
export { Row } from './row';
export { Screen } from './screen';
export type { HeaderAction } from './screen-header';
export { SearchBox } from './search-box';
export { SectionTitle } from './section-title';
export { Segmented } from './segmented';
export { MultiSelectField, SelectField } from './select-field';
export { MultiSelectSheet, SelectSheet } from './select-sheet';
export { Sheet } from './sheet';
export { SkeletonRows } from './skeleton';
export { StatBox, StatRow } from './stat-box';
export { StatusPill } from './status-pill';
export { SwitchRow } from './switch-row';
export { Text } from './text';
export { TextField } from './text-field';
export { TimelineRow } from './timeline-row';
export { showToast } from './toast';
export { Touchable } from './touchable';
export { useBottomInset } from './use-bottom-inset';
export { useDiscardGuard } from './use-discard-guard';
