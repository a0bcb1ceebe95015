import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {MAX_FILE_BYTES, type Files} from '../services/Files';

export const files: Files = {
  async pickFile() {
    // No type filter: providers label CSV and text files inconsistently, and the server reads the content.
    const documents = await pick().catch(ignoreCancellation);
    if (documents === null) {
      return null;
    }
    const [document] = documents;
    const name = document.name ?? 'import';
    const type = document.type ?? 'application/octet-stream';
    const uri = isImportableSize(document.size)
      ? await copyToCache(document.uri, name)
      : document.uri;
    return {
      name,
      sizeBytes: document.size,
      appendToFormData: (formData, fieldName) =>
        formData.append(fieldName, {uri, name, type}),
    };
  },

  async saveFile({name, mimeType, content}) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, content, 'utf8');
    try {
      const documents = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (documents?.[0].error) {
        throw new Error(`saveDocuments failed: ${documents[0].error}`);
      }
      return documents !== null;
    } finally {
      await unlink(path);
    }
  },
};

function isImportableSize(sizeBytes: number | null): boolean {
  return sizeBytes === null || (sizeBytes > 0 && sizeBytes <= MAX_FILE_BYTES);
}

/**
 * iOS can delete the picker's temporary copy during the import preview. On Android, React Native
 * takes Content-Length from `InputStream.available()`, which is wrong if the provider uses a pipe.
 */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
