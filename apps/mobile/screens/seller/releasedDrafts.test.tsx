import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { listDrafts } from '@/lib/listings/draftStorage';
import { aUser, renderApp } from '@/testing';

jest.mock('@/lib/photos/photoFiles', () => ({ keptPhotoUri: async () => undefined }));

const releases = '../../releases';

test.each<string>(jest.requireActual('fs').readdirSync(releases))(
  'a draft typed in release %s opens whole',
  async (version) => {
    const { accountId, entries } = jest.requireActual(`../../${releases}/${version}/phone.json`);
    await AsyncStorage.multiSet(entries);
    await renderApp('/sell', {
      user: aUser({ id: accountId, sellerType: 'individual', verificationStatus: 'approved' }),
    });
    for (const typed of ['Nón lá Huế', '手編みです', '2500'])
      expect(await screen.findByDisplayValue(typed)).toBeOnTheScreen();
    expect(await listDrafts(accountId)).toMatchObject([
      { photos: [{ url: expect.any(String) }, { url: expect.any(String) }] },
    ]);
  },
);
