import { where } from 'firebase/firestore/lite';

import { type InfoArticle, infoArticleSchema } from '@domain/articles/infoArticle';

import type { ContentSource } from './contentSource';

export const articleSource: ContentSource<InfoArticle> = {
  collectionName: 'infoArticles',
  schema: infoArticleSchema,
  getInitialQueries: () => [[where('active', '==', true)]],
};
