import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files, TextFile } from '../services';

/** Opens the original file, so no copy of a private key stays in the app's directories. */
async function readPickedFile(maxByteCount: number): Promise<string> {
  const [file] = await pick({ mode: 'open' });
  try {
    if ((file.size ?? 0) > maxByteCount) {
      throw new RangeError(
        `File size=${file.size} exceeds maxByteCount=${maxByteCount}`,
      );
    }
    const response = await fetch(file.uri);
    return await response.text();
  } finally {
    await releaseSecureAccess([file.uri]);
  }
}

async function pickTextFile(maxByteCount: number): Promise<string | null> {
  try {
    return await readPickedFile(maxByteCount);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function shareTextFile({
  name,
  mimeType,
  text,
}: TextFile): Promise<void> {
  await Share.open({
    urls: [`data:${mimeType};base64,${Buffer.from(text).toString('base64')}`],
    filenames: [name],
    type: mimeType,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export const files: Files = { pickTextFile, shareTextFile };
