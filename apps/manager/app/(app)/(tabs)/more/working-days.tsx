export { WorkingDaysScreen as default } from '@/features/company/working-days-screen';
