import { sellerCalls } from '@marketplace/contract';
import { jpeg } from '../support';
import type { Chapter } from './chapter';
import { found } from './scenes';

export const verifying: Chapter = async ({ shop, visit, newcomer, words }) => {
  const { common, photos } = words;
  const { verification, disclosure } = words.sellers;
  const as = await newcomer('buyer');
  const applicant = await visit('/sell', { as, permissions: ['camera'] });
  const { page } = applicant;

  async function addPhoto(nth: number) {
    const library = page.getByRole('button', { name: photos.library }).nth(nth);
    await applicant.chooseFiles(library, [await jpeg()]);
    await page
      .getByRole('img', { name: photos.numbered.replace('{{number}}', '1') })
      .nth(nth)
      .waitFor();
  }

  await applicant.pressRow(common.sellerType.business, 'radio');
  await applicant.see('verification-1-kind');
  await applicant.press(common.next);
  await applicant.type(verification.legalName, 'Nguyễn Thị Hồng Nhung');
  await applicant.type(verification.birthDate, '1995-03-08');
  await applicant.see('verification-2-details');
  await applicant.press(common.next);
  await applicant.type(verification.companyName, '株式会社サイゴン商事');
  await applicant.type(verification.registrationNo, '7000012050002');
  await applicant.type(disclosure.address, '大阪府大阪市中央区本町1-2-3');
  await applicant.type(disclosure.phone, '06-1234-5678');
  await applicant.type(disclosure.personInCharge, 'Nguyễn Thị Hồng Nhung');
  await applicant.type(disclosure.returnsTerms, '未開封なら到着後8日以内');
  await applicant.see('verification-3-business');
  await applicant.press(common.next);
  await applicant.press(verification.documents.residence_card, 'radio');
  await applicant.press(photos.take);
  await applicant.find(photos.shutter).click({ trial: true });
  await applicant.seeAndClose('verification-4-camera');
  for (const side of [0, 1]) await addPhoto(side);
  await applicant.see('verification-4-id');
  await applicant.press(common.next);
  await applicant.waitFor(verification.selfieHeading);
  await addPhoto(0);
  await applicant.see('verification-5-selfie');
  await applicant.press(verification.submit);
  await applicant.find(verification.submit).waitFor({ state: 'detached' });
  await applicant.see('verification-pending');

  const { id } = found((await as.api(sellerCalls.myVerification)).verification ?? undefined);
  const operator = await shop.user('operator');
  await operator.api(sellerCalls.reject, { params: { id }, body: { reason: 'id_unreadable' } });
  await applicant.go('/verification');
  await applicant.see('verification-rejected');
};
