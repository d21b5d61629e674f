import { File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';

import { DownloadStatusError } from '../platformServices';
import { fileStore, getStoredFile, readStoredRange } from './fileStore';

const transfer = {
  url: 'https://api.rahle.test/audio',
  path: 'users/1/audio/reference.mp3',
  headers: { Authorization: 'Bearer token' },
};
const upload = { ...transfer, method: 'POST', fieldName: 'audio' } as const;

function mockDownload(error?: Error) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('audio');
    if (error) throw error;
    return destination as File;
  });
}

function mockUpload(status: number) {
  return jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 25, totalBytes: 100 });
    return { status, body: '{}', headers: {} };
  });
}

beforeEach(() => fileStore.deleteDirectory('users'));

describe('stored files', () => {
  it('writes under the document directory and creates parent directories', async () => {
    await fileStore.write('users/1/reports/term.csv', 'content');

    expect(await new File(Paths.document, 'users/1/reports/term.csv').text()).toBe('content');
  });

  it('replaces the destination of a move', async () => {
    await fileStore.write('users/1/source.txt', 'new');
    await fileStore.write('users/1/destination.txt', 'old');

    await fileStore.move('users/1/source.txt', 'users/1/destination.txt');

    expect(await getStoredFile('users/1/destination.txt').text()).toBe('new');
  });

  it("deletes one user's directory and keeps another's", async () => {
    await fileStore.write('users/1/audio/a.m4a', 'audio');
    await fileStore.write('users/2/audio/a.m4a', 'audio');

    await fileStore.deleteDirectory('users/1');

    expect(await fileStore.exists('users/1/audio/a.m4a')).toBe(false);
    expect(await fileStore.exists('users/2/audio/a.m4a')).toBe(true);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(fileStore.delete('users/1/missing.m4a')).resolves.toBeUndefined();
  });

  it('reads a byte range without its end index', async () => {
    await fileStore.write('users/1/a.pdf', Uint8Array.of(10, 11, 12, 13));

    expect([...readStoredRange('users/1/a.pdf', 1, 3)]).toEqual([11, 12]);
  });
});

describe('download', () => {
  it('sends the headers', async () => {
    const download = mockDownload();

    await fileStore.download(transfer);

    expect(download.mock.lastCall?.[2]?.headers).toEqual(transfer.headers);
  });

  it('stores the response at the path', async () => {
    mockDownload();

    await fileStore.download(transfer);

    expect(await getStoredFile(transfer.path).text()).toBe('audio');
  });

  it('leaves no partial file when the connection drops', async () => {
    const download = mockDownload(new Error('Connection reset'));

    await expect(fileStore.download(transfer)).rejects.toThrow('Connection reset');

    expect(await fileStore.exists(transfer.path)).toBe(false);
    expect(download.mock.lastCall?.[1].exists).toBe(false);
  });

  it('reports the status of a refused request', async () => {
    const reason = Platform.OS === 'ios' ? 'response has status 401' : 'response has status: 401';
    mockDownload(new Error(`Unable to download a file: ${reason}`));

    await expect(fileStore.download(transfer)).rejects.toEqual(new DownloadStatusError(401));
  });
});

describe('upload', () => {
  it('sends the stored File and the fields as a multipart request', async () => {
    const nativeUpload = mockUpload(201);

    await fileStore.upload({ ...upload, fields: { planItemId: '7' } });

    expect(nativeUpload.mock.contexts[0].uri).toBe(getStoredFile(upload.path).uri);
    expect(nativeUpload.mock.lastCall?.[1]).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'audio',
      parameters: { planItemId: '7' },
      headers: upload.headers,
    });
  });

  it('reports progress as a fraction', async () => {
    mockUpload(201);
    const onProgress = jest.fn();

    await fileStore.upload({ ...upload, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('resolves with the status of a refused request', async () => {
    mockUpload(413);

    expect(await fileStore.upload(upload)).toEqual({ status: 413, body: '{}' });
  });
});
