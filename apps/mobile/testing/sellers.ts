import type { ImportPapers, Verification } from '@marketplace/contract';

export const anApplication = (changes: Partial<Verification> = {}): Verification => ({
  id: 'v1',
  userId: 'u1',
  type: 'individual',
  legalName: 'Trần Văn Minh',
  birthDate: '1995-03-08',
  companyName: null,
  registrationNo: null,
  disclosure: null,
  idDocument: 'residence_card',
  idFrontUrl: '/api/media/front',
  idBackUrl: '/api/media/back',
  selfieUrl: '/api/media/selfie',
  status: 'pending',
  rejectReason: null,
  rejectNote: null,
  submittedAt: '2027-01-05T00:00:00.000Z',
  reviewedAt: null,
  ...changes,
});

export const somePapers: ImportPapers = {
  id: 'p1',
  importerName: 'サイゴン商事',
  permitNo: '12345678900',
  permitDate: '2026-11-25',
  foodNotificationNo: '24001234560',
  photoUrls: ['/api/media/permit'],
  createdAt: '2027-01-05T00:00:00.000Z',
};
