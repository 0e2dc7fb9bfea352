export { ServerAddressScreen as default } from '@/features/welcome/server-address-screen';
