import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));

it('returns the text of the picked file', async () => {
  pick.mockResolvedValue([{ uri: 'data:text/plain,key', size: 3 }]);

  expect(await files.pickTextFile(3)).toBe('key');
});

it('rejects a file above maxByteCount', async () => {
  pick.mockResolvedValue([{ uri: 'data:text/plain,key', size: 3 }]);

  await expect(files.pickTextFile(2)).rejects.toThrow(RangeError);
});

it('returns null if the user cancels the picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickTextFile(3)).toBeNull();
});

it('shares text as a named UTF-8 file', async () => {
  await files.shareTextFile({ name: 'a.csv', mimeType: 'text/csv', text: 'é' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,w6k='],
    filenames: ['a.csv'],
  });
});
