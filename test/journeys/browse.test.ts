import { newCaregiver, newClient, setUsualWeek } from '@tendnest/dev/cast';
import { rewriteSearchEntries } from '@tendnest/server/modules/matching';
import { routeUrl, searchRoutes } from '@tendnest/shared';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const RESULTS = 1000;

const stack = await stackForFile();
const browser = await browserForFile(stack);
const client = await newClient(stack);

// Noise at this scale compresses a little worse than a photograph of a garden.
const noise = { type: 'gaussian', mean: 128, sigma: 28 };
const busyPhoto = await sharp({ create: { width: 96, height: 96, channels: 3, noise } })
  .png()
  .toBuffer();
const model = await newCaregiver(stack, {
  photos: [await sharp(busyPhoto).resize(900).jpeg().toBuffer()],
});
await setUsualWeek(model);
await stack.database.transaction(async (tx) => {
  const copies = await tx.rows(sql`
    WITH added AS (
      INSERT INTO users (id, role, display_name, photo_url, created_at)
      SELECT ('ffffffffffff4fff8' || lpad(to_hex(n), 15, '0'))::uuid, role, 'Sitter ' || n, photo_url, created_at
      FROM users, generate_series(2, ${RESULTS}::int) n WHERE id = ${model.id} RETURNING id
    ), weeks AS (INSERT INTO usual_weeks SELECT added.id, minutes FROM added, usual_weeks)
    INSERT INTO caregivers (id, headline, care_types, hourly_rate, lat, lng, town, photo_placeholder, complete, ranking_score)
    SELECT added.id, headline, care_types, hourly_rate, lat, lng, town, photo_placeholder, complete, ranking_score
    FROM added, caregivers RETURNING id`);
  await rewriteSearchEntries(
    tx,
    copies.map(({ id }) => id)
  );
});

test('the first page costs under 300 KB with its images', async ({ annotate }) => {
  const bytesOf = async (path) => (await (await client.fetch(path)).arrayBuffer()).byteLength;
  const { items } = await client.call(searchRoutes.caregivers);
  const sizes = await Promise.all(
    [routeUrl(searchRoutes.caregivers), ...items.map(({ photoUrl }) => photoUrl)].map(bytesOf)
  );
  const total = sizes.reduce((sum, bytes) => sum + bytes);
  await annotate(`${sizes[0]} bytes of JSON, ${total} in all`);
  expect(items).toHaveLength(20);
  expect(total).toBeLessThan(300_000);
});

test('under 30 cards stay mounted while scrolling through 1,000 results', async ({ annotate }) => {
  const phone = await browser.openPhone(client, { screen: 'Browse' });
  await phone.text('Maya Okafor').hover();
  const cards = phone.page.locator('[aria-label$="to favourites"]');
  let mostMounted = 0;
  while ((await phone.text(`Sitter ${RESULTS}`).count()) === 0) {
    await phone.page.mouse.wheel(0, 4000);
    mostMounted = Math.max(mostMounted, await cards.count());
  }
  await annotate(`${mostMounted} cards at most`);
  expect(mostMounted).toBeGreaterThan(3);
  expect(mostMounted).toBeLessThan(30);
});

test('a tapped profile shows its header before the server has answered', async () => {
  const phone = await browser.openPhone(client, {
    screen: 'Browse',
    prepare: (page) => page.route(new RegExp(`/caregivers/${model.id}`), () => {}),
  });
  await phone.tap(/^Maya Okafor/);
  await phone.seeNo('Sitter 2');
  await phone.see('Maya Okafor');
  await phone.see('Calm, playful and always on time');
  await phone.see('$20/h');
});

/** The texts and icons that React draws again during `act`: each then carries new props. */
async function redrawnBy(phone, act) {
  await phone.settle();
  const changes = await phone.page.evaluateHandle(`(() => {
    const propsOf = (node) => node[Object.keys(node).find((key) => key.startsWith('__reactProps'))];
    const before = [...document.querySelectorAll('div[dir]')].map((node) => [node, propsOf(node)]);
    return { read: () => before.filter(([node, props]) => propsOf(node) !== props).map(([node]) => node.textContent) };
  })()`);
  await act();
  await phone.settle();
  return changes.evaluate(({ read }) => read());
}

test('tapping a heart draws that heart again, and typing a filter draws no card', async () => {
  const phone = await browser.openPhone(client, { screen: 'Browse' });
  await phone.see('Sitter 2');
  expect(await redrawnBy(phone, () => phone.tap('Add Maya Okafor to favourites'))).toHaveLength(1);
  await phone.tap('Filters');
  const typed = await redrawnBy(phone, () => phone.field('Highest rate').pressSequentially('25'));
  expect(typed).toContain('Highest rate');
  expect(typed.filter((text) => text.startsWith('Sitter'))).toEqual([]);
});

test('doubled text on a small phone keeps the title whole, and the pinned bar on one line', async () => {
  const context = { viewport: { width: 320, height: 640 } };
  const phone = await browser.openPhone(client, {
    screen: 'Browse',
    device: { textScale: 2 },
    context,
  });
  const linesOf = (word) =>
    phone
      .text(new RegExp(`^${word}$`))
      .first()
      .evaluate((element) => {
        const range = element.ownerDocument.createRange();
        range.selectNodeContents(element);
        return range.getClientRects().length;
      });
  expect(await linesOf('Browse')).toBe(1);
  await phone.go('CaregiverProfile', { caregiverId: model.id });
  expect(await linesOf('Book')).toBe(1);

  const [price, book] = await Promise.all(
    [phone.text(/^\$[\d.]+\/h$/).last(), phone.control('Book')].map((part) => part.boundingBox())
  );
  expect(price.y).toBeGreaterThanOrEqual(book.y - 4);
  await phone.tap('Message');
  await phone.see(/^Ask .* first/);

  const sizeOf = (words) =>
    phone
      .text(words)
      .last()
      .evaluate((text) =>
        parseFloat(text.ownerDocument.defaultView.getComputedStyle(text).fontSize)
      );
  expect(await sizeOf('Have a day in mind?')).toBeCloseTo(13 * 1.4);
  await phone.tap('Book');
  expect(await sizeOf('yes confirms the booking')).toBe(12 * 2);
});
