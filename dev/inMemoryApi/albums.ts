import {nanoid} from '@reduxjs/toolkit';
import {http, HttpResponse} from 'msw';

import type {Album, AlbumPhoto} from '@/services/generatedApi';

import {getRouteUrl} from './responses';
import {createSeededData} from './seededData';

export function buildPhoto(fileStem: string, fields: Partial<AlbumPhoto> = {}): AlbumPhoto {
  return {
    url: `/media/${fileStem}.webp`,
    thumbnail_url: `/media/${fileStem}-thumb.webp`,
    caption: null,
    tags: [],
    ...fields,
  };
}

export function buildPhotoAlbum(photos: AlbumPhoto[], fields: Partial<Album> = {}): Album {
  return {
    id: nanoid(),
    title: 'Sunlit Living Room',
    kind: 'photo',
    cover_url: null,
    thumbnail_url: null,
    media_urls: photos.map(photo => photo.url),
    product_ids: photos.flatMap(photo => photo.tags.map(tag => tag.product_id)),
    photos,
    active: true,
    ...fields,
  };
}

export function buildVideoAlbum(fields: Partial<Album> = {}): Album {
  return buildPhotoAlbum([], {
    title: 'House Tour',
    kind: 'video',
    media_urls: ['/media/tour.mp4'],
    ...fields,
  });
}

export const albumData = createSeededData(() => ({
  albums: [buildPhotoAlbum([buildPhoto('sofa'), buildPhoto('table')]), buildVideoAlbum()],
}));

export const albumHandlers = [
  http.get(getRouteUrl('/albums'), () => HttpResponse.json(albumData.albums)),
];
