import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { newsResource } from '@/api/catalog';
import { fetchResource } from '@/api/resource';
import { restoreStores } from '@/stores/persistedStore';
import { announceNews } from './announceNews';
import { NEWS_TASK } from './pushService';

defineTask(NEWS_TASK, async () => {
  try {
    await restoreStores();
    await announceNews((await fetchResource(newsResource)).value);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});
