export { CompanySettingsScreen as default } from '@/features/company/company-settings-screen';
