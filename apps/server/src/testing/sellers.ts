import { type Listing, sellerCalls, type Sent } from '@marketplace/contract';
import { type Actor, upload } from './shop';

type Application = Sent<typeof sellerCalls.apply>['body'];

export const COMPANY = {
  type: 'business',
  companyName: '株式会社サイゴン商事',
  registrationNo: '7000012050002',
  disclosure: {
    address: '大阪府大阪市中央区本町1-2-3',
    phone: '06-1234-5678',
    personInCharge: 'Trần Văn Minh',
    returnsTerms: '到着後8日以内',
  },
} as const;

/** Unless told otherwise: an adult individual, with three new photos. */
export async function apply(applicant: Actor, fields: Partial<Application> = {}) {
  const body = {
    type: 'individual',
    legalName: 'Trần Văn Minh',
    birthDate: '1995-03-08',
    idFrontUrl: await upload(applicant, 'identity'),
    idBackUrl: await upload(applicant, 'identity'),
    selfieUrl: await upload(applicant, 'identity'),
    ...fields,
  } as Application;
  return applicant.call(sellerCalls.apply, { body });
}

/** Unless told otherwise: papers that can cover food. */
export async function submitPapers(
  seller: Actor,
  listings: Pick<Listing, 'id'>[],
  fields: Partial<Sent<typeof sellerCalls.submitPapers>['body']> = {},
) {
  const body = {
    importerName: 'サイゴン商事',
    permitNo: '123 4567 8900',
    permitDate: '2026-11-25',
    foodNotificationNo: '24001234560',
    photoUrls: [await upload(seller, 'import')],
    listingIds: listings.map(({ id }) => id),
    ...fields,
  };
  return seller.call(sellerCalls.submitPapers, { body });
}

/** What a refused call answered, or `done`, for each of some calls made at once. */
export async function outcomesOf(calls: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'done' : result.reason.code))
    .sort();
}
