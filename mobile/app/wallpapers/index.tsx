export { WallpapersScreen as default } from '@/components/more/WallpapersScreen';
