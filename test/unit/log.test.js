import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DrizzleQueryError} from 'drizzle-orm';
import {createLog} from '../../server/log.js';

function logged(err) {
  let line;
  createLog('info', {write: text => (line = text)}).error({err}, 'failed');
  return line;
}

test('an error is logged without the values that caused it', async () => {
  const refusal = Object.assign(
    new Error('invalid input syntax for type date: "eczema"'),
    {code: '22007', detail: 'eczema'},
  );
  for (const error of [
    refusal,
    new DrizzleQueryError('select $1', ['eczema'], refusal),
    new Error('550 <eczema@test.example> is unknown'),
    await new Response('eczema').json().catch(thrown => thrown),
    'eczema',
  ]) {
    assert.doesNotMatch(logged(error), /eczema/);
  }
  assert.match(
    logged(refusal),
    /"code":"22007".*invalid input syntax for type date/,
  );
});
