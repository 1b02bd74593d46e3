import type { ImageRequireSource } from 'react-native';
import two from './clusters/2.png';
import three from './clusters/3.png';
import four from './clusters/4.png';
import five from './clusters/5.png';
import ten from './clusters/10.png';
import twenty from './clusters/20.png';
import fifty from './clusters/50.png';
import hundred from './clusters/100.png';

const LARGEST_FIRST = [
  [100, hundred],
  [50, fifty],
  [20, twenty],
  [10, ten],
  [5, five],
  [4, four],
  [3, three],
] as const;

/** A disc that reads 2, 3 or 4, and from there 5+, 10+ and so on. */
export function clusterImage(count: number): ImageRequireSource {
  return LARGEST_FIRST.find(([least]) => count >= least)?.[1] ?? two;
}
