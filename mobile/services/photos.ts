import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

/** False when the diner does not allow it. Only the right to add photos is asked for. */
export async function savePhoto(url: string, fileName: string): Promise<boolean> {
  if (!(await requestPermissionsAsync(true, [])).granted) return false;
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
  try {
    await Asset.create(file.uri);
  } finally {
    file.delete();
  }
  return true;
}
