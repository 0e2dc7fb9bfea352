export { DayMapScreen as default } from '@/features/day/day-map-screen';
