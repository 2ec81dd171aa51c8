// Identity verification by OpenID Connect: the code flow, with PKCE.
import {textField} from '@gyeol/domain/fields';
import {isDay} from '@gyeol/domain/korean-time';
import * as oidc from 'openid-client';

const PATIENCE_SECONDS = 7;
const LEGAL_NAME = textField({min: 1, max: 100});

// The standard lets a provider give a year alone, or 0000 for it. Neither tells an age.
function personFrom({iss, sub, name, birthdate}) {
  const legalName = typeof name === 'string' && LEGAL_NAME.read(name).value;
  if (!legalName || !isDay(birthdate)) {
    throw new Error('The identity provider gave no name or no full birthdate');
  }
  return {legalName, birthDate: birthdate, verificationId: `${iss} ${sub}`};
}

export function createOidcIdentity({
  issuer,
  clientId,
  clientSecret,
  redirectUri,
}) {
  const issuerUrl = new URL(issuer);
  let discovered;

  // On first use, so that the provider's outage stops sign-ups and nothing else.
  const configuration = async () =>
    (discovered ??= await oidc.discovery(
      issuerUrl,
      clientId,
      undefined,
      oidc.ClientSecretBasic(clientSecret),
      {
        timeout: PATIENCE_SECONDS,
        // The settings accept http:// only for a provider on this machine.
        execute: [
          oidc.enableNonRepudiationChecks,
          ...(issuerUrl.protocol === 'http:'
            ? [oidc.allowInsecureRequests]
            : []),
        ],
      },
    ));

  return {
    async start() {
      const checks = {
        pkceCodeVerifier: oidc.randomPKCECodeVerifier(),
        expectedState: oidc.randomState(),
        expectedNonce: oidc.randomNonce(),
      };
      const url = oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: 'openid profile',
        // On a shared phone, the provider may remember someone else.
        prompt: 'login',
        state: checks.expectedState,
        nonce: checks.expectedNonce,
        code_challenge_method: 'S256',
        code_challenge: await oidc.calculatePKCECodeChallenge(
          checks.pkceCodeVerifier,
        ),
      });
      return {url: url.href, checks};
    },

    async finish({response, checks}) {
      const config = await configuration();
      const returned = Object.assign(new URL(redirectUri), {search: response});
      try {
        const tokens = await oidc.authorizationCodeGrant(
          config,
          returned,
          checks,
        );
        const claims = tokens.claims();
        const profile =
          claims.name && claims.birthdate
            ? {}
            : await oidc.fetchUserInfo(config, tokens.access_token, claims.sub);
        return personFrom({...profile, ...claims});
      } catch (error) {
        if (
          error instanceof oidc.AuthorizationResponseError &&
          error.error === 'access_denied'
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
