export { ImportEmployeesScreen as default } from '@/features/imports/import-screen';
