import { z } from 'zod';
import { createTextSchema, webUrlSchema } from '../schemas/primitives';
import { MAX_PRODUCT_NAME_LENGTH } from '../schemas/product';
import { productReferenceSchema, routineStepSchema, type ProductReference } from '../schemas/routine';

/** Takes the link out of the text that a shop's app shares. */
function extractLink(text: string): string {
  return /(?:^|\s)(https?:\/\/\S+)/i.exec(text)?.[1] ?? text;
}

const ownLinkSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : extractLink(text)))
  .pipe(webUrlSchema.nullable());

/** The product fields of a form. Both sources keep their input while the other is selected. */
export interface ProductDraft {
  source: 'catalog' | 'own';
  catalogProduct: ProductReference | null;
  ownName: string;
  ownLink: string;
}

export function createProductDraft(product: ProductReference | null): ProductDraft {
  return product?.productId === null
    ? { source: 'own', catalogProduct: null, ownName: product.name, ownLink: product.linkUrl ?? '' }
    : { source: 'catalog', catalogProduct: product, ownName: '', ownLink: '' };
}

/** Parses a `ProductDraft` into a product, or into null when the selected source is left empty. */
export const productDraftSchema = z
  .discriminatedUnion('source', [
    z.object({ source: z.literal('catalog'), catalogProduct: productReferenceSchema.nullable() }),
    z
      .object({
        source: z.literal('own'),
        ownName: createTextSchema(MAX_PRODUCT_NAME_LENGTH),
        ownLink: ownLinkSchema,
      })
      .refine(({ ownName, ownLink }) => ownName !== '' || ownLink === null, {
        path: ['ownName'],
        error: 'Enter the product’s name',
      }),
  ])
  .transform((draft): ProductReference | null => {
    if (draft.source === 'catalog') return draft.catalogProduct;
    if (draft.ownName === '') return null;
    return { productId: null, name: draft.ownName, linkUrl: draft.ownLink, isAntiAging: false };
  });

export const stepDraftSchema = routineStepSchema.extend({ product: productDraftSchema });

/** The first message for each invalid field, by the field's own name. */
export type DraftErrors = Partial<Record<string, string>>;

export function getDraftErrors(error: z.ZodError | undefined): DraftErrors {
  const errors: DraftErrors = {};
  for (const issue of error?.issues ?? []) errors[String(issue.path.at(-1))] ??= issue.message;
  return errors;
}
