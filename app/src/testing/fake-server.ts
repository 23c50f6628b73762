export const userNamed = (name) => ({
  id: `usr_${name}`,
  role: 'seller',
  name,
  email: `${name}@example.com`,
  address: { line1: '418 Juniper St', city: 'Austin', state: 'TX', zip: '78701' },
  payoutMethod: 'check',
  paypalEmail: null,
  firstShipmentUsed: false,
  hasShipments: false,
  emailConfirmed: true,
  hasAuthenticator: false,
  createdAt: '2027-01-01T00:00:00.000Z',
});

export const json = (body, status = 200) => ({ ok: status < 400, status, json: async () => body });

/** Stands in for the network. `answer` gets the path and the request's options. */
export function answerWith(answer) {
  globalThis.fetch = jest.fn(async (url, options) => answer(new URL(url).pathname, options));
  return globalThis.fetch;
}
