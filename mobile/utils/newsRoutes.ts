import { router } from 'expo-router';

export function openNewsItem(id: string): void {
  router.navigate({ pathname: '/news/[id]', params: { id } });
}
