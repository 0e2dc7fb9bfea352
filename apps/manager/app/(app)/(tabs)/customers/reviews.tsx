export { ReviewsScreen as default } from '@/features/notes/reviews-screen';
