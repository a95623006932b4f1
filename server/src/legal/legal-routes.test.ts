import { setUpTestServer } from '@/e2e/support/test-server';

const server = setUpTestServer();

it.each([
  ['/privacy', 'Wordlark privacy policy'],
  ['/terms', 'Wordlark terms of use'],
])('GET %s returns phone-width HTML without a token', async (url, expectedHeading) => {
  const client = await server.startInstance();

  const { headers, data } = await client.get<string>(url);

  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(data).toContain('width=device-width');
  expect(data).toContain(`<h1>${expectedHeading}</h1>`);
});

it('GET /privacy links the support address under the account deletion heading', async () => {
  const client = await server.startInstance({ supportEmail: 'help@example.com' });

  const { data } = await client.get<string>('/privacy');

  const deletionSection = data.split('<h2').find((html) => html.includes('id="delete-account"'));
  expect(deletionSection).toContain('href="mailto:help@example.com"');
});
