import { createFakePlatform } from '../../test/createFakePlatform';
import { createTokenManager } from '../../test/createTokenManager';
import { DownloadStatusError } from '../services/platformServices';
import { FileTransfers } from './FileTransfers';

const remoteFile = {
  urlPath: '/recitations/1/audio',
  file: { id: 'recitation-1', extension: 'm4a' },
} as const;
const upload = {
  urlPath: '/recitations',
  method: 'POST',
  path: 'a.m4a',
} as const;

function createTransfers() {
  const platform = createFakePlatform();
  platform.device.storedFiles.set(upload.path, 'audio');
  const transfers = new FileTransfers(platform, createTokenManager().tokenManager, 'downloads');
  return { transfers, files: platform.files };
}

describe('downloadFile', () => {
  it('returns a downloaded file without a connection', async () => {
    const { transfers, files } = createTransfers();
    await transfers.downloadFile(remoteFile);
    files.download.mockRejectedValue(new Error('Network request failed'));

    expect(await transfers.downloadFile(remoteFile)).toBe('downloads/recitation-1.m4a');
  });

  it('downloads once for concurrent callers', async () => {
    const { transfers, files } = createTransfers();

    await Promise.all([transfers.downloadFile(remoteFile), transfers.downloadFile(remoteFile)]);

    expect(files.download).toHaveBeenCalledTimes(1);
  });

  it('refreshes the token after status 401', async () => {
    const { transfers, files } = createTransfers();
    files.download.mockRejectedValueOnce(new DownloadStatusError(401));

    await transfers.downloadFile(remoteFile);

    expect(files.download.mock.lastCall?.[0].headers).toEqual({
      Authorization: 'Bearer access-new',
    });
  });
});

it('downloads an export again on each request', async () => {
  const { transfers, files } = createTransfers();

  await transfers.downloadExport('/report', 'report.xlsx');
  await transfers.downloadExport('/report', 'report.xlsx');

  expect(files.download).toHaveBeenCalledTimes(2);
});

describe('uploadFile', () => {
  it('uploads again after a refused token and returns the response', async () => {
    const { transfers, files } = createTransfers();
    files.upload
      .mockResolvedValueOnce({ status: 401, body: '{"code":"unauthenticated","message":""}' })
      .mockResolvedValueOnce({ status: 201, body: '{"id":"1"}' });

    expect(await transfers.uploadFile(upload)).toEqual({ id: '1' });
  });

  it("does not take a captive portal's page for a successful upload", async () => {
    const { transfers, files } = createTransfers();
    files.upload.mockResolvedValue({ status: 200, body: '<html></html>' });

    await expect(transfers.uploadFile(upload)).rejects.toMatchObject({ isRetryable: true });
  });

  it('fails permanently for a missing file', async () => {
    const { transfers } = createTransfers();

    await expect(transfers.uploadFile({ ...upload, path: 'missing.m4a' })).rejects.toMatchObject({
      code: 'fileMissing',
      isRetryable: false,
    });
  });
});
