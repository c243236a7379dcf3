import { expect, test } from '../support/browserTests';
import { expectOpenedUrl, openCenterPage, publishSampleContent } from '../support/centerPages';
import { getTestUrls } from '../support/stackCenter';

let phone;

test.beforeEach(async ({ center, openPhone }) => {
  center.desk.addClass({ program: 'music', title: 'Doira Rhythms' });
  center.desk.addClass({ program: 'art', title: 'Clay Studio', roomId: 'room-2' });
  await publishSampleContent(center);
  phone = await openPhone((await center.enrollFamily()).phone);
  await openCenterPage(phone, 'Development');
});

const openMusicPage = () => phone.tap('Music, Rhythm comes before words');

async function replaceMusicVideo(center, url) {
  await center.context.db
    .collection('programs')
    .doc('music')
    .update({ videoUrls: [url] });
  await phone.waitUntilSaved(url);
}

test('a child is marked in their age level only', async () => {
  const markedLevels = phone.page.getByRole('listitem').filter({ hasText: 'Madina' });

  await expect(markedLevels).toHaveText([/3–4.*Make-believe/]);
});

test('the sample video plays', async () => {
  await openMusicPage();

  await phone.tap('Watch: Video 1');

  const video = phone.page.locator('video');
  await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0.5);
  await expect(video).toHaveJSProperty('videoWidth', 640);
});

test('a video stops when its page is covered', async () => {
  await openMusicPage();
  await phone.tap('Watch: Video 1');
  await expect(phone.page.locator('video')).toBeVisible();

  await phone.tap('Pass', 'tab');

  await expect(phone.page.locator('video')).toHaveCount(0);
});

test('a video link that is not a media file opens outside the app', async ({ center }) => {
  const url = 'https://videos.example/watch?v=1';
  await replaceMusicVideo(center, url);
  await openMusicPage();

  await phone.tap('Video 1, Watch on videos.example');

  await expectOpenedUrl(phone, url);
  await expect(phone.page.locator('video')).toHaveCount(0);
});

test('a video that fails to play can be opened outside the app', async ({ center }) => {
  const url = `${getTestUrls().appUrl}/missing.mp4`;
  await replaceMusicVideo(center, url);
  await openMusicPage();

  await phone.tap('Watch: Video 1');
  await phone.tap('Open in browser');

  await expectOpenedUrl(phone, url);
});

test("a program's page leads to that program's classes", async () => {
  await openMusicPage();

  await phone.tap('See classes');
  await phone.tap('Tomorrow', 'radio');

  await expect(phone.getByText('Doira Rhythms')).toBeVisible();
  await expect(phone.getByText('Clay Studio')).toBeHidden();
});
