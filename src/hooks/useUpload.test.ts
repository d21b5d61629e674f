import { act, waitFor } from '@testing-library/react-native';

import { renderHookWithProviders } from '../../test/renderWithProviders';
import { useUpload } from './useUpload';

it("exposes the platform's progress and the server's response", async () => {
  const { result, platform } = await renderHookWithProviders(() => useUpload());
  platform.device.storedFiles.set('notes.pdf', 'content');
  platform.files.upload.mockImplementation(async ({ onProgress }) => {
    onProgress(0.4);
    return { status: 201, body: '{"id":"1"}' };
  });

  act(() =>
    result.current.mutate({
      method: 'POST',
      urlPath: '/materials',
      path: 'notes.pdf',
    }),
  );

  await waitFor(() => expect(result.current).toMatchObject({ progress: 0.4, data: { id: '1' } }));
});
