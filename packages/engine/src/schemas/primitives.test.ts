import { describe, expect, it } from 'vitest';
import { webUrlSchema } from './primitives';

describe('webUrlSchema', () => {
  it.each([
    ['shop.com/x', 'https://shop.com/x'],
    [' WWW.Shop.co.uk:8443/Serum ', 'https://www.shop.co.uk:8443/Serum'],
    ['http://intranet/serum', 'http://intranet/serum'],
  ])('reads %j as %j', (text, expectedUrl) => {
    expect(webUrlSchema.parse(text)).toBe(expectedUrl);
  });

  it.each(['', '12.50', 'n.a.', '/products/serum', 'zoe@shop.com', 'mailto:shop.com', 'javascript:alert(1)'])(
    'refuses %j',
    (text) => {
      expect(webUrlSchema.safeParse(text).success).toBe(false);
    },
  );
});
