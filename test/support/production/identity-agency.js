// A real OpenID provider on loopback, and a browser's walk through its pages.
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import Provider from 'oidc-provider';

export const PUBLIC_URL = 'https://api.gyeol.example';

const LIFETIMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

// Follows redirects until one leaves the agency, and gives that address.
async function browse(start) {
  const cookies = new Map();
  let url = new URL(start);
  while (url.origin === new URL(start).origin) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: {cookie: [...cookies.values()].join('; ')},
    });
    const page = await response.text();
    if (!response.headers.has('location')) {
      throw new Error(`The agency answered ${response.status}: ${page}`);
    }
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    url = new URL(response.headers.get('location'), url);
  }
  return url;
}

export async function startIdentityAgency(configuration) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const client = {
    issuer: `http://127.0.0.1:${http.address().port}`,
    clientId: 'gyeol',
    clientSecret: randomUUID(),
    redirectUri: `${PUBLIC_URL}/auth/identity/return`,
  };
  const people = new Map();
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const provider = new Provider(client.issuer, {
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [client.redirectUri],
      },
    ],
    claims: {openid: ['sub'], profile: ['name', 'birthdate']},
    pkce: {required: () => true},
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    cookies: {keys: [randomUUID()]},
    ttl: Object.fromEntries(LIFETIMES.map(name => [name, 600])),
    features: {devInteractions: {enabled: false}},
    findAccount: (ctx, sub) => ({
      accountId: sub,
      claims: () => people.get(sub),
    }),
    ...configuration,
  });

  let visitor;
  async function verdict() {
    if (!visitor) {
      return {error: 'access_denied'};
    }
    const login = {accountId: visitor.sub};
    const grant = new provider.Grant({...login, clientId: client.clientId});
    grant.addOIDCScope('openid profile');
    return {login, consent: {grantId: await grant.save()}};
  }

  const agency = {
    client,
    isDown: false,
    // Gives the query string that comes back. The agency refuses a null person.
    async verify(url, person) {
      visitor = person;
      people.set(person?.sub, person);
      return (await browse(url)).search.slice(1);
    },
    close: () => http.close().closeAllConnections(),
  };

  const serve = provider.callback();
  http.on('request', async (req, res) => {
    if (agency.isDown) {
      res.writeHead(503).end();
    } else if (req.url.startsWith('/interaction/')) {
      await provider.interactionFinished(req, res, await verdict());
    } else {
      await serve(req, res);
    }
  });
  return agency;
}
