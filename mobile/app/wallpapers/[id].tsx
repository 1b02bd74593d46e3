export { WallpaperScreen as default } from '@/components/more/WallpaperScreen';
