export { ThemeScreen as default } from '@/features/more/theme-screen';
