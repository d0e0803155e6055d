import { accountCalls, HOUR, sandboxCalls } from '@marketplace/contract';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { rateCounts } from '../../platform/tables';
import { useShop } from '../shop';
import { fieldsOf, forgedCursor, junk, oddText, runsOf } from './arbitraries';
import { operatorRules } from './operatorRules';
import { sceneOf } from './scene';
import { fingerprint } from './storedData';
import { userRules } from './userRules';

const shop = useShop();
// The scene also audits the books after each test.
const scene = sceneOf(shop);
let ids;

beforeAll(async () => {
  await scene.open();
  const { buyer, seller, listing, order } = await shop.sale('paid');
  ids = [buyer.id, seller.id, listing.id, order.id];
}, 300_000);

// Runs the due work that the last requests left, and lets unpaid orders expire.
beforeEach(async () => {
  await shop.advance(3 * HOUR);
  scene.forget();
});

/** Ways to change one field of a request: to a value of its type, or to junk. */
function changesTo(call) {
  const changes = ['params', 'query', 'body', 'upload'].flatMap((part) =>
    (call[part] ? fieldsOf(call[part], ids) : []).map(([name, typed]) => {
      const value = fc.oneof({ arbitrary: typed, weight: 2 }, { arbitrary: junk, weight: 1 });
      const inAddress = value.map((each) =>
        (typeof each === 'string' ? each : JSON.stringify(each)).toWellFormed(),
      );
      return fc.tuple(fc.constant(part), fc.constant(name), part === 'body' ? value : inAddress);
    }),
  );
  if (call.upload) changes.push(oddText.map((name) => ['file', 'name', name]));
  return fc.oneof(...changes);
}

const takesInput = ({ call }) => call.params ?? call.query ?? call.body ?? call.upload;
// A leap of years would end every session of the scene.
const rules = [...userRules, ...operatorRules].filter(
  (rule) => takesInput(rule) && rule.call !== sandboxCalls.advanceClock,
);
const named = (list) => list.map((rule) => [`${rule.call.method} ${rule.call.path}`, rule]);
const actorOf = ({ allowed }) => scene.cast[allowed.find((caller) => caller !== 'guest')];

test.each(named(rules))('%s', async (_name, rule) => {
  const { call, example } = rule;
  const actor = call === accountCalls.updateProfile ? await shop.user() : actorOf(rule);
  let remakes = 2;
  const property = fc.asyncProperty(changesTo(call), async ([part, name, value]) => {
    await shop.context.db.delete(rateCounts);
    const { as = actor, ...parts } = await example(scene, actor);
    const before = call.method !== 'GET' && (await fingerprint(shop.context));
    const response = await as.send(call, { ...parts, [part]: { ...parts[part], [name]: value } });
    expect(response.statusCode, response.body).toBeLessThan(500);
    if (!before) return;
    if (response.statusCode >= 400) expect(await fingerprint(shop.context)).toEqual(before);
    else if (remakes-- > 0) scene.forget();
  });
  const onlyAnId = !call.query && !call.body && !call.upload;
  await fc.assert(property, { ...runsOf(onlyAnId ? 5 : 20), endOnFailure: true });
});

test.each(named(rules.filter(({ call }) => call.query?.shape.page)))(
  '%s with a forged cursor',
  async (_name, rule) => {
    const actor = actorOf(rule);
    const { query, ...parts } = await rule.example(scene, actor);
    const variant = fc.record({
      sort: fc.constantFrom('newest', 'price_asc'),
      part: fc.constantFrom('held', 'next'),
    });
    const property = fc.asyncProperty(forgedCursor, variant, async (page, more) => {
      const response = await actor.send(rule.call, {
        ...parts,
        query: { ...query, ...more, page },
      });
      expect(response.statusCode, Buffer.from(page, 'base64url').toString()).toBeLessThan(500);
    });
    await fc.assert(property, { ...runsOf(100), endOnFailure: true });
  },
);
