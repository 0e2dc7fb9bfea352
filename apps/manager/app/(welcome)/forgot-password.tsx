export { ForgotPasswordScreen as default } from '@/features/welcome/forgot-password-screen';
