import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/services/queryCache';
import { NOW } from './fixtures';
import { newPhone, phone } from './phone';
import { standIn } from './standIn';

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  queryClient.clear();
  await AsyncStorage.clear();
  Object.assign(phone, newPhone());
  standIn.reset();
});
