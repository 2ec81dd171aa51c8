import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createOidcIdentity} from '../../server/providers/oidc-identity.js';
import {startIdentityAgency} from '../support/production/identity-agency.js';

const HANEUL = {sub: 'person-1', name: '김하늘', birthdate: '1998-04-12'};

const agency = await startIdentityAgency();
after(() => agency.close());
const identity = createOidcIdentity(agency.client);

async function visit(person, at = agency) {
  const {url, checks} = await createOidcIdentity(at.client).start();
  return {checks, response: await at.verify(url, person)};
}

test('a check gives the name, the birth date and an id that stays the same', async () => {
  const expected = {
    legalName: '김하늘',
    birthDate: '1998-04-12',
    verificationId: `${agency.client.issuer} person-1`,
  };
  assert.deepEqual(await identity.finish(await visit(HANEUL)), expected);
  assert.deepEqual(await identity.finish(await visit(HANEUL)), expected);
});

test('an agency without a UserInfo endpoint may put the claims in its ID token', async t => {
  const other = await startIdentityAgency({
    features: {devInteractions: {enabled: false}, userinfo: {enabled: false}},
  });
  t.after(() => other.close());
  const person = await createOidcIdentity(other.client).finish(
    await visit(HANEUL, other),
  );
  assert.equal(person.birthDate, '1998-04-12');
});

test('a person whom the agency refuses is null', async () => {
  assert.equal(await identity.finish(await visit(null)), null);
});

test('a response works once', async () => {
  const answer = await visit(HANEUL);
  await identity.finish(answer);
  await assert.rejects(identity.finish(answer), {error: 'invalid_grant'});
});

test('a response needs its own state, nonce and PKCE verifier', async () => {
  const {checks: others} = await identity.start();
  assert.equal(Object.keys(others).length, 3);
  for (const [name, value] of Object.entries(others)) {
    const {response, checks} = await visit(HANEUL);
    await assert.rejects(
      identity.finish({response, checks: {...checks, [name]: value}}),
    );
  }
});

test('nobody passes without a name and a full birth date', async () => {
  for (const lack of [
    {name: undefined},
    {name: ' '},
    {birthdate: undefined},
    {birthdate: '1998'},
    {birthdate: '0000-04-12'},
  ]) {
    await assert.rejects(
      identity.finish(await visit({...HANEUL, ...lack})),
      /no name or no full birthdate/,
    );
  }
});

test('an agency that was down at first use is asked again', async () => {
  const fresh = createOidcIdentity(agency.client);
  agency.isDown = true;
  await assert.rejects(fresh.start());
  agency.isDown = false;
  assert.match((await fresh.start()).url, /code_challenge_method=S256/);
});
