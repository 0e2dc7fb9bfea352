export { WaitingEditsScreen as default } from '@/features/connection/waiting-edits-screen';
