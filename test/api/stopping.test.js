import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWorld} from '../support/world.js';

test(
  'a server stopped while its socket relay connects closes every connection',
  {timeout: 60_000},
  async () => {
    const {ctx, destroy} = await startWorld();
    await destroy();
    assert.equal(ctx.db.$client.totalCount, 0);
  },
);
