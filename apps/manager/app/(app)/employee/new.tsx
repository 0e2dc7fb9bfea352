export { AddEmployeeScreen as default } from '@/features/employees/add-employee-screen';
