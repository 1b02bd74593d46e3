export { NewsItemScreen as default } from '@/components/news/NewsItemScreen';
