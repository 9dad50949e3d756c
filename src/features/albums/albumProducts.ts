import type {Album, PhotoTag, Product} from '@/services/generatedApi';
import type {Point, Rect} from '@/utils/geometry';

export type PositionedTag = {product: Product; point: Point};

/** Returns the tags' points in the photo's frame. A tag whose product is absent is omitted. */
export function positionTags(
  tags: PhotoTag[],
  products: Product[],
  photoRect: Rect,
): PositionedTag[] {
  return tags.flatMap(tag => {
    const product = products.find(({id}) => id === tag.product_id);
    const point = {
      x: photoRect.left + tag.x * photoRect.width,
      y: photoRect.top + tag.y * photoRect.height,
    };
    return product ? [{product, point}] : [];
  });
}

/** Returns the ids of the products that are linked to `album` but tagged in none of its photos. */
export function getUntaggedProductIds(album: Album): string[] {
  const taggedIds = new Set(album.photos.flatMap(({tags}) => tags.map(tag => tag.product_id)));
  return album.product_ids.filter(productId => !taggedIds.has(productId));
}
