export { CreateCompanyScreen as default } from '@/features/welcome/create-company-screen';
