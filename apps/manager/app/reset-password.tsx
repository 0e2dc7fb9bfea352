// Outside both guards: the link must open whether or not someone is signed in here.
export { ResetPasswordScreen as default } from '@/features/welcome/reset-password-screen';
