import { blankDraft, hasWork } from './draft';
import { loadDraft, saveDraft } from './draftStorage';

jest.mock('@/lib/photos/photoFiles', () => ({}));

test('a draft stored before a field or a language existed opens with them blank', async () => {
  const draft = blankDraft('old', 'vi');
  const { description, translations, ...rest } = draft.values;
  const values = { ...rest, translations: { vi: translations.vi } };
  await saveDraft('account', { ...draft, values, start: { values, photoUrls: [] } });

  const opened = await loadDraft('account', 'old');
  expect(opened.values).toEqual(draft.values);
  expect(hasWork(opened)).toBe(false);
});
