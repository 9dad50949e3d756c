// Validators for stored API responses. The compiler checks each against its generated type, so a
// response that an older release stored in another shape is discarded and never reaches a screen.
import * as z from 'zod/mini';

import {DESIGN_STYLES} from '@/features/designRequests/designRequestSchema';
import type * as Api from '@/services/generatedApi';

const nullableString = z.nullable(z.string());
const nullableNumber = z.nullable(z.number());

export function createPageSchema<Item>(itemSchema: z.ZodMiniType<Item>) {
  return z.object({items: z.array(itemSchema), next_cursor: nullableString});
}

export function createInfiniteDataSchema<Page>(pageSchema: z.ZodMiniType<Page>) {
  return z.object({pages: z.array(pageSchema), pageParams: z.array(nullableString)});
}

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  slug: z.string(),
  sort: z.number(),
  image_url: nullableString,
  thumbnail_url: nullableString,
  active: z.boolean(),
}) satisfies z.ZodMiniType<Api.Category>;

const orderLineProductSchema = z.object({
  sku: z.string(),
  thumbnail_url: nullableString,
  width_cm: nullableNumber,
  depth_cm: nullableNumber,
  height_cm: nullableNumber,
});

export const productSchema = z.extend(orderLineProductSchema, {
  id: z.string(),
  category_id: z.string(),
  name: z.string(),
  description: z.string(),
  price_pesewas: z.number(),
  stock_qty: z.number(),
  availability: z.enum(['in_stock', 'low_stock', 'out_of_stock']),
  materials: nullableString,
  tags: z.array(z.string()),
  image_urls: z.array(z.string()),
  active: z.boolean(),
  created_at: z.string(),
  updated_at: z.string(),
}) satisfies z.ZodMiniType<Api.Product>;

export const productPageSchema = z.extend(createPageSchema(productSchema), {
  corrected_query: nullableString,
  is_partial_match: z.boolean(),
}) satisfies z.ZodMiniType<Api.ProductPage>;

const productLineSchema = z.object({
  product_id: z.string(),
  qty: z.number(),
  line_total_pesewas: z.number(),
  product: productSchema,
});

const bundleSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  room_type: z.string(),
  cover_url: nullableString,
  thumbnail_url: nullableString,
});

export const productDetailSchema = z.extend(productSchema, {
  bundles: z.array(bundleSummarySchema),
}) satisfies z.ZodMiniType<Api.ProductDetail>;

export const bundleListingSchema = z.extend(bundleSummarySchema, {
  description: z.string(),
  active: z.boolean(),
  item_count: z.number(),
  total_pesewas: z.number(),
}) satisfies z.ZodMiniType<Api.BundleListing>;

export const bundleSchema = z.extend(bundleListingSchema, {
  items: z.array(productLineSchema),
}) satisfies z.ZodMiniType<Api.Bundle>;

export const showroomSchema = z.object({
  id: z.string(),
  name: z.string(),
  area: z.string(),
  address_line: z.string(),
  hours: z.string(),
  phone: nullableString,
  active: z.boolean(),
}) satisfies z.ZodMiniType<Api.Showroom>;

export const albumSchema = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(['photo', 'video']),
  cover_url: nullableString,
  thumbnail_url: nullableString,
  media_urls: z.array(z.string()),
  product_ids: z.array(z.string()),
  photos: z.array(
    z.object({
      url: z.string(),
      thumbnail_url: z.string(),
      caption: nullableString,
      tags: z.array(z.object({product_id: z.string(), x: z.number(), y: z.number()})),
    }),
  ),
  active: z.boolean(),
}) satisfies z.ZodMiniType<Api.Album>;

const orderStatusSchema = z.enum([
  'submitted',
  'confirmed',
  'ready_for_collection',
  'collected',
  'cancelled',
]);

export const orderSchema = z.object({
  id: z.string(),
  number: z.string(),
  profile_id: nullableString,
  showroom_id: z.string(),
  showroom: showroomSchema,
  status: orderStatusSchema,
  collection_code: z.string(),
  collector_name: nullableString,
  note: nullableString,
  subtotal_pesewas: z.number(),
  collect_by: nullableString,
  is_overdue: z.boolean(),
  created_at: z.string(),
  updated_at: z.string(),
  lines: z.array(
    z.object({
      product_id: z.string(),
      name_snapshot: z.string(),
      unit_price_pesewas: z.number(),
      qty: z.number(),
      product: orderLineProductSchema,
    }),
  ),
  events: z.array(z.object({status: orderStatusSchema, at: z.string(), message: nullableString})),
}) satisfies z.ZodMiniType<Api.Order>;

export const profileSchema = z.object({
  id: z.string(),
  phone: z.string(),
  display_name: nullableString,
  push_token: nullableString,
  notify: z.boolean(),
  created_at: z.string(),
}) satisfies z.ZodMiniType<Api.Profile>;

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'order_confirmed',
    'order_ready',
    'order_collected',
    'order_cancelled',
    'collection_reminder',
    'design_request_answered',
    'back_in_stock',
    'price_drop',
    'favourites_updated',
  ]),
  title: z.string(),
  body: z.string(),
  subject_type: z.enum(['order', 'design_request', 'product', 'favourites']),
  subject_id: nullableString,
  created_at: z.string(),
}) satisfies z.ZodMiniType<Api.Notification>;

export const designRequestSchema = z.object({
  id: z.string(),
  profile_id: z.string(),
  room_type: z.string(),
  room_size: z.string(),
  style: z.enum(DESIGN_STYLES),
  budget_pesewas: z.number(),
  notes: z.string(),
  contact_time: z.string(),
  status: z.enum(['sent', 'in_review', 'answered', 'closed']),
  reply: nullableString,
  created_at: z.string(),
  items: z.array(productLineSchema),
  total_pesewas: z.number(),
}) satisfies z.ZodMiniType<Api.DesignRequest>;
