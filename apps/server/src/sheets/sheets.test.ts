import { DAY, listingCalls, searchCalls, sheetCalls } from '@marketplace/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { listings } from '../listings/tables';
import { type Actor, placeOrder, publish, upload, useShop } from '../testing/shop';

const shop = useShop();

const HEADINGS =
  'productCode,title,category,condition,priceJpy,shippingFeeJpy,stock,shipFromPrefecture';
const row = (code: string, title = 'Trà sen', price = '1500') =>
  `${code},${title},regional,new,${price},500,5,13`;

const send = (seller: Actor, data: string | Buffer) =>
  seller.call(sheetCalls.upload, { file: { name: 'sheet', data } });
const sendRows = (seller: Actor, ...rows: string[]) => send(seller, [HEADINGS, ...rows].join('\n'));
const get = (actor: Actor, { id }: { id: string }) =>
  actor.call(listingCalls.get, { params: { id } });
const apply = (seller: Actor, updates) =>
  seller.call(sheetCalls.applyUpdates, { body: { updates } });
const exported = async (seller: Actor, query) =>
  (await seller.send(sheetCalls.export, { query })).rawPayload;

async function attach(seller: Actor, name: string) {
  const url = await upload(seller);
  return {
    url,
    ...(await seller.call(sheetCalls.attachPhotos, { body: { photos: [{ name, url }] } })),
  };
}

describe('uploading', () => {
  test('good rows become drafts that only the seller sees; bad rows are named', async () => {
    const seller = await shop.business();
    const { drafts, errors } = await sendRows(
      seller,
      row('A'),
      '',
      row('B', '', '100'),
      row('A'),
      row('C', 'N??c m?m'),
    );
    expect(drafts).toMatchObject([
      { title: 'Trà sen', status: 'draft', productCode: 'A', priceJpy: 1500, photoUrls: [] },
    ]);
    expect(errors).toEqual([
      { row: 4, field: 'priceJpy', code: 'price_out_of_range' },
      { row: 4, field: 'title', code: 'required' },
      { row: 5, field: 'productCode', code: 'repeated_row' },
      { row: 6, field: 'title', code: 'characters_lost' },
    ]);
    await expect(get(await shop.user(), drafts[0])).rejects.toMatchObject({ status: 404 });
  });

  test('only a verified business may upload', async () => {
    await expect(sendRows(await shop.seller(), row('A'))).rejects.toMatchObject({
      code: 'business_only',
    });
    await expect(sendRows(await shop.user(), row('A'))).rejects.toMatchObject({
      code: 'verification_required',
    });
  });

  test('a file over 10 MB is refused', async () => {
    await expect(
      send(await shop.business(), 'a'.repeat(10 * 1024 * 1024 + 1)),
    ).rejects.toMatchObject({ code: 'sheet_too_large', status: 413 });
  });

  test("a product code updates the seller's own draft, also when two uploads meet", async () => {
    const [seller, other] = [await shop.business(), await shop.business()];
    const [first, second] = await Promise.all([
      sendRows(seller, row('007')),
      sendRows(seller, row('007')),
    ]);
    expect(second.drafts[0].id).toBe(first.drafts[0].id);
    const { drafts } = await send(seller, 'productCode,priceJpy,title\n007,1800,');
    expect(drafts).toMatchObject([{ id: first.drafts[0].id, priceJpy: 1800, title: 'Trà sen' }]);
    expect((await sendRows(other, row('007'))).drafts[0].id).not.toBe(drafts[0].id);
    expect((await send(other, `id,priceJpy\n${drafts[0].id},300`)).errors).toEqual([
      { row: 2, field: 'id', code: 'unknown_listing' },
    ]);
  });

  test('a sheet can ask for the badge, but never gives it', async () => {
    const { drafts } = await send(
      await shop.business(),
      `${HEADINGS},officialImport\n${row('A')},yes`,
    );
    expect(drafts).toMatchObject([{ officialImport: false, importStatus: 'needs_papers' }]);
  });

  test('10,000 rows are taken', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => row(`P${index}`));
    const { drafts, errors } = await sendRows(await shop.business(), ...rows);
    expect([drafts.length, errors.length, drafts.at(-1).productCode]).toEqual([10_000, 0, 'P9999']);
  }, 120_000);
});

describe('photos and publishing', () => {
  const sheet = `${HEADINGS},photos\n${row('A', 'Ấm tử sa')},Trước.HEIC; sau.jpg\n${row('B')},\n${row('C')},c.jpg`;

  test('photos go to their rows by file name, and the drafts that have one publish together', async () => {
    const seller = await shop.business();
    const [a, b, c] = (await send(seller, sheet)).drafts;
    const back = await attach(seller, 'SAU.JPG');
    const front = await attach(seller, 'trước.jpg'.normalize('NFD'));
    await attach(seller, 'b.png');
    expect((await attach(seller, 'other.jpg')).unmatched).toEqual(['other.jpg']);
    const progress = await seller.call(sheetCalls.progress);
    expect(progress).toMatchObject({ drafts: 3, ready: 2 });
    expect(progress.photos.filter(({ attached }) => !attached)).toEqual([
      { name: 'c.jpg', attached: false },
    ]);

    expect(await seller.call(sheetCalls.publishDrafts)).toEqual({
      done: 2,
      failures: [],
      nextPage: null,
    });
    expect(await get(seller, a)).toMatchObject({
      status: 'active',
      photoUrls: [front.url, back.url],
      coverThumbhash: expect.any(String),
    });
    expect([(await get(seller, b)).status, (await get(seller, c)).status]).toEqual([
      'active',
      'draft',
    ]);
    expect(
      (await shop.guest.call(searchCalls.listings, { query: { q: 'Ấm tử sa' } })).items,
    ).toMatchObject([{ id: a.id }]);
    expect(await send(seller, sheet)).toMatchObject({
      drafts: [{ id: c.id }],
      errors: [],
      updates: [],
      unchanged: 2,
    });

    await seller.call(sheetCalls.discardDrafts);
    expect(await seller.call(sheetCalls.progress)).toEqual({
      listings: 2,
      drafts: 0,
      ready: 0,
      photos: [],
    });
  });

  test("another's upload, or an ID image, cannot be attached", async () => {
    const seller = await shop.business();
    await sendRows(seller, row('A'));
    for (const url of [await upload(await shop.user()), await upload(seller, 'identity')]) {
      await expect(
        seller.call(sheetCalls.attachPhotos, { body: { photos: [{ name: 'A.jpg', url }] } }),
      ).rejects.toMatchObject({ code: 'photo_not_usable' });
      expect((await send(seller, `productCode,photoUrls\nA,${url}`)).errors).toEqual([
        { row: 2, field: 'photoUrls', code: 'photo_not_usable' },
      ]);
    }
  });

  test('many drafts publish page by page, and food that has spoilt meanwhile stays behind', async () => {
    const seller = await shop.business();
    const rows = Array.from(
      { length: 260 },
      (_, index) => `${row(`P${index}`)},all.jpg,${index === 0 ? '2027-01-06' : ''}`,
    );
    await send(seller, [`${HEADINGS},photos,bestBefore`, ...rows].join('\n'));
    await attach(seller, 'all.jpg');
    await shop.advance(DAY);
    const first = await seller.call(sheetCalls.publishDrafts);
    expect(first).toMatchObject({ done: 249, failures: [{ code: 'best_before_passed' }] });
    expect(await seller.call(sheetCalls.publishDrafts, { body: { page: first.nextPage } })).toEqual(
      { done: 10, failures: [], nextPage: null },
    );
  }, 120_000);
});

describe('published listings', () => {
  test('change only after a preview of the changes and of badges lost', async () => {
    const seller = await shop.business();
    const [a, b] = [
      await publish(seller, { productCode: 'A' }),
      await publish(seller, { productCode: 'B' }),
    ];
    await shop.context.db
      .update(listings)
      .set({ importStatus: 'approved' })
      .where(eq(listings.sellerId, seller.id));
    const { drafts, updates } = await send(
      seller,
      'productCode,title,priceJpy\nA,Trà,1500\nB,,1800',
    );
    expect(drafts).toEqual([]);
    expect(updates).toMatchObject([
      {
        row: 2,
        id: a.id,
        losesBadge: true,
        changes: [{ field: 'title', from: 'Cà phê Đà Lạt', to: 'Trà' }],
      },
      {
        row: 3,
        id: b.id,
        losesBadge: false,
        changes: [{ field: 'priceJpy', from: '1500', to: '1800' }],
      },
    ]);
    expect(await get(seller, a)).toMatchObject({ title: 'Cà phê Đà Lạt', officialImport: true });

    expect(await apply(await shop.business(), updates)).toMatchObject({
      done: 0,
      failures: [{ code: 'forbidden', title: '' }, { code: 'forbidden' }],
    });
    expect(await apply(seller, updates)).toEqual({ done: 2, failures: [] });
    expect(await get(seller, a)).toMatchObject({ title: 'Trà', officialImport: false });
    expect(await get(seller, b)).toMatchObject({ priceJpy: 1800, officialImport: true });
  });

  test('take their stock only from a row with the current version, and never undo a sale', async () => {
    const [seller, buyer] = [await shop.business(), await shop.user()];
    const listing = await publish(seller, { productCode: 'A' });
    const restock = (version) => send(seller, `productCode,stock,version\nA,9,${version}`);
    expect(await restock('')).toMatchObject({ updates: [], staleStockRows: [2] });

    const previewed = await restock(listing.version);
    await placeOrder(buyer, listing, { quantity: 2 });
    expect((await apply(seller, previewed.updates)).failures).toMatchObject([
      { code: 'stock_changed' },
    ]);
    expect(await restock(listing.version)).toMatchObject({ updates: [], staleStockRows: [2] });

    const sold = await get(seller, listing);
    expect(sold.stock).toBe(3);
    await apply(seller, (await restock(sold.version)).updates);
    expect((await get(seller, listing)).stock).toBe(9);
  });

  test('can have their photos reordered, but get new ones only in the app', async () => {
    const seller = await shop.business();
    const photoUrls = [await upload(seller), await upload(seller)];
    const listing = await publish(seller, { productCode: 'A', photoUrls });
    await apply(
      seller,
      (await send(seller, `productCode,photos\nA,${photoUrls[1]}; ${photoUrls[0]}`)).updates,
    );
    expect((await get(seller, listing)).photoUrls).toEqual(photoUrls.toReversed());
    expect((await send(seller, 'productCode,photos\nA,new.jpg')).errors).toMatchObject([
      { code: 'photos_of_published' },
    ]);
  });
});

describe.each(['csv', 'xlsx'])('as %s', (format) => {
  test.each(['vi', 'ja', 'en'])('an export in %s uploads again as no change', async (language) => {
    const seller = await shop.business();
    const foodFacts = {
      bestBefore: '2030-02-01',
      storage: 'chilled',
      netAmount: '-5 g',
      allergens: ['egg', 'crab'],
      originProvince: 'Huế',
    };
    await publish(seller, {
      title: '=1+1',
      description: '- "a", b;\n_x000D_ <&> 🍵',
      foodFacts,
      productCode: '0012',
      officialImport: true,
    });
    await publish(seller, {
      title: "'=1+1",
      description: 'Really ????',
      condition: 'used_fair',
      language: 'vi',
      translations: { ja: { title: '＠茶' } },
    });
    const { drafts } = await send(seller, `${HEADINGS},photos\n${row('D')},d1.jpg; d2.jpg`);
    expect(await send(seller, await exported(seller, { format, language }))).toEqual({
      drafts,
      errors: [],
      updates: [],
      unchanged: 2,
      staleStockRows: [],
      ignoredColumns: [],
    });
  });

  test.each(['vi', 'ja', 'en'])(
    'the template in %s has headings and no products',
    async (language) => {
      const seller = await shop.business();
      const template = await seller.send(sheetCalls.template, { query: { format, language } });
      await expect(send(seller, template.rawPayload)).rejects.toMatchObject({
        code: 'sheet_empty',
      });
    },
  );
});

test('a title that begins with = is text in a CSV export', async () => {
  const seller = await shop.business();
  await publish(seller, { title: '=1+1' });
  expect(String(await exported(seller, { format: 'csv' }))).toContain("\r\n,'=1+1,");
});

test('photos numbered after a product code join it in order, unless another product has the name', async () => {
  const seller = await shop.business();
  const { drafts } = await sendRows(seller, row('A'), row('A_3'), row('B'));
  const urls = {};
  for (const name of ['A_10.jpg', 'a (2).JPG', 'A_3.jpg', 'A.jpg', 'B_1.jpg'])
    urls[name] = (await attach(seller, name)).url;
  await sendRows(seller, row('A'));

  const photos = await Promise.all(
    drafts.map(async (draft) => (await get(seller, draft)).photoUrls),
  );
  expect(photos).toEqual([
    [urls['A.jpg'], urls['a (2).JPG'], urls['A_10.jpg']],
    [urls['A_3.jpg']],
    [urls['B_1.jpg']],
  ]);
  expect((await attach(seller, 'B-2.jpg')).unmatched).toEqual(['B-2.jpg']);
  const progress = await seller.call(sheetCalls.progress);
  expect(progress.photos.filter(({ attached }) => !attached)).toEqual([]);
});

test("a price list under a trader's own headings is read, and searched by code or title", async () => {
  const seller = await shop.business();
  const { errors, ignoredColumns } = await send(
    seller,
    [
      'STT,Mã hàng,Tên hàng,Nhóm hàng,Tình trạng,Giá bán,Phí ship,SL,Gửi từ,HSD',
      '1,MK001,Đậu phộng rang,Nông sản,Mới,900,0,5,Osaka,30/06/2030',
      '2,MK002,ジャスミン茶 100%,Đặc sản,Mới,900,0,5,Osaka,',
      ',,Tổng cộng,,,,,10,,',
    ].join('\n'),
  );
  expect({ errors, ignoredColumns }).toEqual({ errors: [], ignoredColumns: ['STT'] });

  const find = async (q) =>
    (await seller.call(listingCalls.mine, { query: { tab: 'draft', q } })).items.map(
      ({ productCode }) => productCode,
    );
  for (const q of ['dau PHONG', 'Đậu', 'ｍｋ001']) expect(await find(q)).toEqual(['MK001']);
  for (const q of ['ｼﾞｬｽﾐﾝ', '%']) expect(await find(q)).toEqual(['MK002']);
});
