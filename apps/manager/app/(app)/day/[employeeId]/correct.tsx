export { CorrectionScreen as default } from '@/features/day/correction-screen';
