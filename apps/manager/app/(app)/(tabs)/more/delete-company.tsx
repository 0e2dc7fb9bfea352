export { DeleteCompanyScreen as default } from '@/features/account/delete-company-screen';
