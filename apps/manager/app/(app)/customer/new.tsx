export { AddCustomerScreen as default } from '@/features/customers/customer-form-screen';
