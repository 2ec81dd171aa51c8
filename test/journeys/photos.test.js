import {expect, test} from '../support/browser/fixtures.js';

test.use({hasSampleData: false});

const NOT_A_PICTURE = {
  name: 'menu.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('Cut 30,000'),
};

test('the picker explains a denied permission, retries a lost upload and refuses what is no picture', async ({
  world,
  openPhone,
}) => {
  const designer = await world.make.designer();
  const phone = await openPhone(designer, '/edit-work');
  const {page} = phone;
  const deny = isDenied =>
    page.evaluate(
      value => localStorage.setItem('dev:permissions-denied', value),
      isDenied,
    );

  await deny(true);
  await phone.tap('Add a photo: Photos');
  await phone.tap('Take a photo');
  await phone.sees('Gyeol can’t use your camera');
  await phone.tap('Open settings');
  await expect.poll(() => phone.deviceCalls.join()).toContain('open settings');
  await phone.tap('Add a photo: Photos');
  await phone.tap('Choose from gallery');
  await phone.sees('Gyeol can’t see your photos');
  await phone.tap('Not now');
  await deny(false);

  await phone.fill('Title', 'Soft wave');
  await phone.within('group', 'Done with').tap('Cut');
  await page.route('**/media', route => route.abort(), {times: 1});
  await phone.tap('Add a photo: Photos');
  await phone.tap('Take a photo');
  await phone.tap('Switch camera');
  await phone.tap('Take the photo');
  await expect(phone.control('Retry the upload')).toBeVisible();
  await phone.tap('Publish');
  await phone.sees(phone.t('fields.upload_failed'));
  await phone.tap('Retry the upload');

  await phone.addPhoto('Photos', {file: NOT_A_PICTURE});
  await phone.sees(/JPEG, PNG/);
  await expect(phone.control('Retry the upload')).toHaveCount(0);
  await phone.tap('Remove photo 2');
  const upload = page.waitForResponse('**/media');
  await phone.addPhoto('Photos', 'HEIC portrait');
  const heic = await (await upload).json();
  await phone.addPhoto('Before (optional)', 'Long hair');
  await phone.addPhoto('Before (optional)', 'Short hair');
  await expect(phone.within('group', 'Before').control(/^Remove/)).toHaveCount(
    1,
  );
  await phone.tap('Make photo 2 the cover');
  await phone.tap('Publish');
  await phone.sees('Saved');

  const {
    items: [{id}],
  } = await designer.get('/me/works');
  const work = await designer.get(`/works/${id}`);
  expect(work.photoUrls).toHaveLength(2);
  expect(work.photoUrls[0]).toContain(heic.id);
  expect(work.beforePhotoUrl).toBeTruthy();
});

test('the viewer turns by a swipe or an arrow, and zooms by a double tap or a pinch', async ({
  world,
  openPhone,
}) => {
  const designer = await world.make.designer();
  const photos = await Promise.all([1, 2, 3].map(() => designer.upload()));
  const work = await world.make.work(designer, {
    photoIds: photos.map(({id}) => id),
  });
  const phone = await openPhone(
    await world.make.customer(),
    `/works/${work.id}`,
    {hasTouch: true},
  );
  const {page} = phone;
  const screen = await page.context().newCDPSession(page);
  const picture = page.getByRole('dialog').locator('img');
  const zoom = async () => (await picture.boundingBox()).width / 390;

  // Each finger is [where it lands, where it lifts], along one line.
  async function slide(...fingers) {
    const touch = (type, share) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + (to - from) * share,
          y: 400,
        })),
      });
    await touch('touchStart', 0);
    for (let step = 1; step <= 8; step++) {
      await touch('touchMove', step / 8);
    }
    await touch('touchEnd', 1);
  }

  await phone.tap('Enlarge the photo');
  await phone.sees('Photo 1 of 3');
  await slide([330, 60]);
  await phone.sees('Photo 2 of 3');
  await phone.tap('Next photo');
  await slide([330, 60]);
  await phone.sees('Photo 3 of 3');

  await page.mouse.dblclick(195, 400);
  await expect.poll(zoom).toBe(2.5);
  await slide([60, 330]);
  await phone.sees('Photo 3 of 3');
  await page.mouse.dblclick(195, 400);
  await expect.poll(zoom).toBe(1);

  await slide([170, 30], [220, 360]);
  await expect.poll(zoom).toBeGreaterThan(1.5);
  await phone.tap('Previous photo');
  await phone.sees('Photo 2 of 3');
  await expect.poll(zoom).toBe(1);
});
