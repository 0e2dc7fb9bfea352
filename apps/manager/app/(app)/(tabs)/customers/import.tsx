export { ImportCustomersScreen as default } from '@/features/imports/import-screen';
