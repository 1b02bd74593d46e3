export { BanquetScreen as default } from '@/components/banquet/BanquetScreen';
