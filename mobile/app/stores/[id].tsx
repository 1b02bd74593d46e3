import { heavyScreen } from '@/components/shell/heavyScreen';

export default heavyScreen('StoreScreen');
