import { expect, it } from 'vitest';
import { createProductDraft, getDraftErrors, productDraftSchema, stepDraftSchema } from './drafts';
import { createRoutineStep } from './testing/routine-fixtures';

function parseOwnProduct(ownName: string, ownLink: string) {
  return productDraftSchema.safeParse({ source: 'own', ownName, ownLink });
}

it.each([
  ['shop.com/serum', 'https://shop.com/serum'],
  ['  Www.Shop.com/Serum?Size=30 ', 'https://www.shop.com/Serum?Size=30'],
  ['HTTP://shop.com', 'http://shop.com'],
  ['Look at this https://a.co/d/1 so good', 'https://a.co/d/1'],
  ['shop.com/go?to=https://other.com', 'https://shop.com/go?to=https://other.com'],
  ['müller.de/crème', 'https://müller.de/crème'],
  ['   ', null],
])('reads the link %j as %j', (ownLink, expectedUrl) => {
  expect(parseOwnProduct('Serum', ownLink).data?.linkUrl).toBe(expectedUrl);
});

it.each(['the corner shop', 'serum', 'zoe@example.com', 'ftp://shop.com', 'javascript:alert(1)'])(
  'refuses the link %j',
  (ownLink) => {
    expect(getDraftErrors(parseOwnProduct('Serum', ownLink).error)).toEqual({
      ownLink: 'Enter a web address, such as shop.com/my-serum',
    });
  },
);

it('asks for a name when there is only a link', () => {
  expect(getDraftErrors(parseOwnProduct(' ', 'shop.com').error)).toEqual({
    ownName: 'Enter the product’s name',
  });
});

it('reads empty fields as no product', () => {
  expect(parseOwnProduct('', '').data).toBeNull();
});

it('ignores the input of the source that is not selected', () => {
  expect(productDraftSchema.parse({ ...createProductDraft(null), ownLink: 'not a link' })).toBeNull();
});

it('reports every invalid field of a step', () => {
  const draft = {
    ...createRoutineStep({ title: 'x'.repeat(61), weekdays: [] }),
    product: createProductDraft(null),
  };

  expect(getDraftErrors(stepDraftSchema.safeParse(draft).error)).toEqual({
    title: 'Use at most 60 characters',
    weekdays: 'Choose at least one day',
  });
});
