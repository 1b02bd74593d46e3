import { keptIfSame, readStart, writeStart } from '../cells/dates';
import { readId, readLine, readPassage, readPictureName, readWebUrl, readYesNo } from '../cells/text';
import { optional, PICTURE_HEADINGS, required, unlessBlank } from '../columns';
import { listPublisher } from './listKind';

export const news = listPublisher({
  kind: 'news',
  columns: {
    id: required(readId, 'お知らせID ニュースID 記事ID 管理番号 newsId'),
    title: required(readLine, 'タイトル 件名 見出し'),
    body: { ...required(readPassage, '本文 内容'), mayBeBlank: true },
    publishedAt: required(readStart, '公開日時 公開日 掲載日 掲載日時 配信日 配信日時'),
    linkUrl: optional(unlessBlank(readWebUrl), 'リンク リンクURL リンク先 リンク先URL link'),
    imageUrl: optional(unlessBlank(readPictureName), PICTURE_HEADINGS),
    notify: optional(readYesNo, '通知 プッシュ通知'),
  },
  key: 'id',
  published: (catalog) => [...catalog.news.values()],
  pictureUse: 'illustration',
  build: (values, { before, picture }) => ({
    id: values.id,
    title: values.title,
    body: values.body,
    publishedAt: keptIfSame(values.publishedAt, before?.publishedAt),
    linkUrl: 'linkUrl' in values ? values.linkUrl : before?.linkUrl,
    notify: values.notify ?? before?.notify ?? false,
    imageUrl: picture.imageUrl,
    thumbnailUrl: picture.thumbnailUrl,
  }),
  write: (item) => ({ ...item, publishedAt: writeStart(item.publishedAt) }),
});
