import { expect, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { cartLine, submitCart } from '../testing/shipments';

test('a submit that is sent twice makes one shipment', async () => {
  const server = await startTestServer();
  const seller = await server.addSeller();
  const lines = [cartLine(await server.addItem(), 4)];
  const answers = await Promise.all([1, 2, 3].map(() => submitCart(seller, lines, {}, 'same key')));
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(answers[0]).toMatchObject({ subtotalCents: 10_000, shippingFeeCents: 799, payoutCents: 9201 });
  expect((await seller.get('/api/shipments')).shipments).toHaveLength(1);
});
