export { FavoritesScreen as default } from '@/components/favorite/favorites-screen';
