import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {openCard} from '../support/browser/talking.js';

// Opens a screen by its words, saves its picture, and comes back.
async function visit(phone, words, name) {
  await openCard(phone, words);
  await capture(phone, name);
  await phone.tap(phone.t('common.back'));
}

async function peek(phone, label, name) {
  await phone.tap(label);
  await capture(phone, name);
  await phone.tap(phone.t('common.close'));
}

test('the account and its settings', async ({world, openPhone}) => {
  const jiwoo = await world.samplePerson('jiwoo');
  await jiwoo.put(`/me/blocks/${(await world.samplePerson('minjun')).id}`);
  const phone = await openPhone(jiwoo, '/notices');
  const {t, tap} = phone;
  await phone.sees('Seoyeon');
  await capture(phone, 'account-notices');
  await tap(t('common.back'));
  await tap(t('tabs.Account'));
  await capture(phone, 'account');
  await visit(phone, /Privacy notice|개인정보 처리방침/, 'account-privacy');
  await tap(t('account.menu.Contact'));
  await capture(phone, 'account-contact');
  await peek(phone, t('account.writeToUs'), 'account-write');
  await tap(t('common.back'));
  await tap(t('account.menu.Settings'));
  await capture(phone, 'account-settings');
  await visit(phone, t('account.details'), 'account-details');
  await visit(phone, t('account.blocked'), 'account-blocked');
  await phone.control(t('account.delete')).scrollIntoViewIfNeeded();
  await capture(phone, 'account-settings-end');
  await visit(phone, t('account.delete'), 'account-delete');
});

test('accounts that were turned down', async ({world, openPhone}) => {
  const mirae = await world.samplePerson('mirae');
  const rejected = await openPhone(mirae, '/verification');
  await rejected.sees(rejected.t('trust.toMend'));
  await capture(rejected, 'account-verification');

  const suspended = await openPhone(
    await world.make.customer({
      suspendedAt: world.ctx.clock.now(),
      suspensionReason: 'Selling false vouchers in reviews.',
    }),
  );
  await suspended.sees('false vouchers');
  await capture(suspended, 'account-suspended');
});

test('the moderator’s console', async ({world, openPhone}) => {
  const phone = await openPhone(await world.samplePerson('moderator'));
  const {t, tap} = phone;
  await phone.sees('This clown');
  await capture(phone, 'moderation-reports');
  await visit(phone, 'Kyuri', 'moderation-case-work');
  await openCard(phone, 'This clown');
  await capture(phone, 'moderation-case');
  await peek(phone, t('moderation.decisions.suspend'), 'moderation-suspend');
  await tap(t('common.back'));

  await tap(t('tabs.Applicants'));
  await capture(phone, 'moderation-applicants');
  await openCard(phone, 'Eunsol');
  await capture(phone, 'moderation-applicant');
  await peek(phone, t('moderation.reject'), 'moderation-reject');
  await tap(t('common.back'));

  await tap(t('tabs.Tickets'));
  await capture(phone, 'moderation-tickets');
  await tap(t('tabs.Catalogue'));
  await capture(phone, 'moderation-styles');
  await visit(phone, /Tassel cut|태슬컷/, 'moderation-style');

  await tap(t('tabs.Account'));
  await capture(phone, 'moderation-account');
  await visit(phone, t('account.menu.Suspensions'), 'moderation-suspensions');
  await visit(phone, t('account.menu.ModerationLog'), 'moderation-log');
  await visit(phone, t('account.menu.Campaigns'), 'moderation-campaigns');
});

test.describe('with no sample data', () => {
  test.use({hasSampleData: false});

  test('the moderator’s empty console', async ({world, openPhone}) => {
    const phone = await openPhone(await world.make.moderator());
    const {t, tap} = phone;
    await phone.sees(t('moderation.noReports'));
    await capture(phone, 'moderation-empty');
    await tap(t('account.notices'));
    await capture(phone, 'account-notices-empty');
  });
});
