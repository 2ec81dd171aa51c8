import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startMailbox} from '../../dev/server/mailbox.js';
import {assertRefused} from '../support/client.js';
import {eventually} from '../support/production/deployment.js';
import {BOUNDED, startSalonDay} from './salon-day.js';

test(
  'booking goes on while SMTP is down, and the mail goes out later',
  BOUNDED,
  async t => {
    const sent = [];
    const onMail = mail => sent.push(mail);
    let mailbox = await startMailbox({onMail});
    const day = await startSalonDay(t, {SMTP_URL: mailbox.url});
    t.after(() => mailbox.close());
    const askForCode = () =>
      day.servers[0].as().post('/auth/code', {email: 'new@test.example'});

    await day.afterMoreBookings(30);
    await mailbox.close();
    await day.afterMoreBookings(60);
    await assertRefused(askForCode(), 503, 'mail_unavailable');
    await eventually(
      'mail has failed',
      async () =>
        (
          await day.rows(
            'select from graphile_worker.jobs where last_error is not null',
          )
        ).length >= 10,
    );

    mailbox = await startMailbox({
      port: Number(new URL(mailbox.url).port),
      onMail,
    });
    await askForCode();
    assert.ok(sent.some(({to}) => to === 'new@test.example'));
    await day.afterMoreBookings(30);
    await day.stopLoad();
    await day.checkNothingIsLost(() => sent);
  },
);
